export const history = {
  title: 'History',
  description: 'Stays on this phone',
  rowLabel: '{{name}}, {{description}}',
  actions: {identified: 'Identified {{time}}', saved: 'Saved {{time}}'},
  time: {today: 'today, {{time}}', yesterday: 'yesterday, {{time}}'},
  delete: 'Delete',
  swipeHint: 'Swipe left to delete',
  clearAll: 'Clear all',
  confirm: {
    title: 'Clear your history?',
    description: 'Every place that you identified or saved is removed. You can’t undo this.',
    action: 'Clear history',
  },
  empty: {
    title: 'Nothing here yet',
    description: 'Places you identify appear here.',
    action: 'Open camera',
  },
  failed: {
    title: 'Couldn’t open your history',
    description: 'Nothing was deleted. If your phone is full, free up some space and try again.',
  },
} as const;
