export const fileExport = {
  formats: {
    csv: { label: 'CSV', description: 'For spreadsheets. No attachments.' },
    gpx: {
      label: 'GPX',
      description:
        'For GPS units and map apps. Leaves out attachments and waypoints with no location.',
    },
    opml: { label: 'OPML', description: 'For outliners and mind maps. No attachments.' },
    markdown: { label: 'Markdown', description: 'For notes apps. No attachments.' },
    text: { label: 'Plain text', description: 'For messages. No attachments.' },
  },
  print: {
    label: 'Print or PDF',
    description: 'A tidy page to print, or to save as a PDF.',
    failed: 'This list couldn’t be printed. Try again.',
    tooLong:
      'Lists of up to {{maxCount, number}} items can be printed. Share this one as CSV instead.',
  },
} as const;
