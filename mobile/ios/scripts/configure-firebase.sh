#!/bin/sh
# Xcode build phase. Firebase's config is optional, so it cannot be a resource of the project.
set -eu

config_path="$SRCROOT/GoogleService-Info.plist"
bundled_config_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$config_path" ]; then
  cp "$config_path" "$bundled_config_path"
  # Uploads the debug symbols.
  "$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$config_path"
else
  rm -f "$bundled_config_path"
  echo "note: $config_path does not exist, so crash reports are off."
fi
