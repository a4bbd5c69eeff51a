export const storage = {
  cleared: 'Cache cleared',
  notCleared: 'Couldn’t clear the cache. Try again.',
  entryDeleted: 'Deleted {{name}}',
  historyCleared: 'History cleared',
  historyNotCleared: 'Couldn’t clear your history. Try again.',
  historyNotSaved: 'Couldn’t update your history. Free up some space on your phone.',
  undo: 'Undo',
  download: {
    complete: 'Area downloaded. It now works offline.',
    partial: 'Some of this area is still being prepared. Download it again in a minute.',
    storageFull: 'The download stopped. Free up some space on your phone.',
    unreachable: 'The download stopped. Check your connection and try again.',
    areaNotCovered: 'There is no map data to download here yet.',
  },
} as const;
