#!/bin/sh
# Xcode build phase. Metro and the development backend use HTTP, which a release build must refuse.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking true' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
