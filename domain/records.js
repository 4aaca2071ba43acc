/**
 * The records that the API returns. Ids are UUIDs, and an absent value is null.
 * @typedef {import('./gymTime.js').CalendarDate} CalendarDate
 * @typedef {import('./gymTime.js').Instant} Instant
 * @typedef {import('./gymTime.js').TimeOfDay} TimeOfDay
 * @typedef {import('./roles.js').Role} Role
 */

/**
 * @typedef {object} User
 * @property {string} id
 * @property {Role} role
 * @property {string} name
 * @property {?string} email
 * @property {?string} phone E.164. Null for a Staff account that the console created.
 * @property {?CalendarDate} dob
 * @property {?string} photoUrl
 * @property {?string} memberNo
 * @property {?string} speciality
 * @property {boolean} onboarded
 * @property {boolean} active
 * @property {boolean} hasPassword
 * @property {boolean} receivesOptionalMail
 * @property {?Instant} deletionRequestedAt
 * @property {?Instant} deletedAt
 * @property {Instant} createdAt
 */

/**
 * @typedef {object} Provider The fields of a trainer, doctor or physio that every user can read.
 * @property {string} id
 * @property {Role} role
 * @property {string} name
 * @property {?string} speciality
 * @property {?string} photoUrl
 */

/**
 * @typedef {object} Settings
 * @property {string} name The gym's name.
 * @property {string} timezone IANA name.
 * @property {string} country ISO 3166-1 alpha-2 code, used to parse national phone numbers.
 * @property {number} cancelLeadHours
 * @property {boolean} autoConfirm
 * @property {string} healthDeclaration
 */

/**
 * @typedef {object} Membership
 * @property {string} id
 * @property {string} memberId
 * @property {string} planName
 * @property {CalendarDate} startDate
 * @property {CalendarDate} endDate Inclusive.
 * @property {import('./memberships.js').MembershipStatus} status
 * @property {?string} [notes] Returned to employees only.
 * @property {?CalendarDate} freezeStartDate
 * @property {?CalendarDate} freezeEndDate Inclusive.
 * @property {number} version Sent back with an edit, which is refused if it is not current.
 */

/**
 * @typedef {object} CreditBatch
 * @property {string} id
 * @property {string} memberId
 * @property {number} total
 * @property {number} remaining
 * @property {CalendarDate} validFrom
 * @property {CalendarDate} validUntil Inclusive.
 * @property {?string} createdBy Null for an imported batch.
 * @property {Instant} createdAt
 */

/**
 * @typedef {object} AvailabilityRule
 * @property {string} id
 * @property {string} providerId
 * @property {number} weekday 0 for Sunday to 6 for Saturday.
 * @property {TimeOfDay} startTime
 * @property {TimeOfDay} endTime
 * @property {30 | 45 | 60} slotMinutes
 */

/**
 * @typedef {object} TimeOff
 * @property {string} id
 * @property {?string} providerId Null when the whole gym is closed.
 * @property {Instant} start
 * @property {Instant} end
 */

/**
 * @typedef {object} GroupWindow
 * @property {string} id
 * @property {string} title
 * @property {?string} providerId
 * @property {?Provider} provider
 * @property {Instant} start
 * @property {Instant} end
 * @property {number} capacity
 * @property {number} bookedCount
 * @property {boolean} cancelled
 * @property {?string} seriesId Shared by the windows of one weekly series.
 * @property {boolean} suspended Its provider is away or inactive, or the gym is closed.
 */

/**
 * @typedef {object} Booking
 * @property {string} id
 * @property {'trainer' | 'group'} type
 * @property {import('./bookings.js').BookingStatus} status
 * @property {Instant} start
 * @property {Instant} end
 * @property {string} memberId
 * @property {{id: string, name: string, memberNo: string, photoUrl: ?string}} member
 * @property {?string} providerId
 * @property {?Provider} provider
 * @property {?string} groupWindowId
 * @property {?string} title The group window's title.
 * @property {string} creditBatchId
 * @property {CalendarDate} creditValidUntil The last date on which the credit can be restored.
 * @property {boolean} creditRestored
 * @property {?string} cancelledBy
 * @property {?string} cancelReason
 * @property {boolean} suspended Open, although its provider is unavailable or the gym is closed.
 * @property {Instant} updatedAt
 */

/**
 * @typedef {object} MedicalRecord
 * @property {string} id
 * @property {string} memberId
 * @property {string} authorId
 * @property {string} authorName
 * @property {CalendarDate} date
 * @property {string} note
 * @property {?number} weightKg
 * @property {string[]} photoUrls Paths that need the bearer token.
 * @property {number} version Sent back with an edit, which is refused if it is not current.
 * @property {string} editorName Who saved this version.
 * @property {Instant} editedAt
 */

/**
 * @typedef {object} WaitlistEntry
 * @property {string} id
 * @property {number} position Starts at 1.
 * @property {string} memberId
 * @property {Booking['member']} member
 * @property {string} groupWindowId
 * @property {string} title The window's, like the fields below.
 * @property {Instant} start
 * @property {Instant} end
 * @property {?Provider} provider
 */
