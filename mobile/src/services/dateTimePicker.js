/**
 * Values are strings with no timezone, `YYYY-MM-DD` or `HH:mm`, so the phone's zone cannot shift them.
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {boolean} isVisible
 * @property {string} value
 * @property {string} minDate
 * @property {string} maxDate
 * @property {(value: string) => void} onConfirm
 * @property {() => void} onCancel
 */

/** @typedef {import('react').ComponentType<DateTimePickerProps>} DateTimePicker */
