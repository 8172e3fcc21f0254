/** The key of TONES and the icon of each switch status. */
export const STATUS_APPEARANCES = {
  Submitted: { tone: 'info', icon: 'send-check-outline' },
  Processing: { tone: 'warning', icon: 'progress-clock' },
  Completed: { tone: 'success', icon: 'check-circle-outline' },
  Rejected: { tone: 'error', icon: 'alert-circle-outline' },
  Cancelled: { tone: 'neutral', icon: 'cancel' },
};
