import { formatCount } from './plural';
import { results } from './report-results';

const add = {
  overline: 'Health Locker',
  title: 'Add a report',
  subtitle: 'A blood test, health screening, check-up or radiology report.',
  sources: {
    document: { label: 'Choose a PDF', description: 'The most accurate way to add one' },
    camera: { label: 'Take photos', description: 'One photo for each page' },
    library: { label: 'Choose photos', description: 'From your photo library' },
  },
  limits: (pageCount: number, size: string): string =>
    `PDF, JPEG or PNG · up to ${pageCount} pages · ${size} a file`,
  privacy:
    'Your report is read on Terang’s own servers and stored encrypted. It never goes to a third party.',
  tooLarge: (size: string, limit: string): string =>
    `That file is ${size}, and the limit is ${limit}. Choose a smaller one, or take photos of the pages.`,
  pickFailed: 'That file couldn’t be opened. Please try again.',
  cameraDenied: {
    title: 'Terang can’t use the camera',
    message: 'Allow camera access in Settings, or choose photos that you’ve already taken.',
  },
  removeFile: 'Remove this file',
  photos: {
    title: (count: number, limit: number): string => `Pages · ${count} of ${limit}`,
    hint: 'Lay each page flat in good light and fill the frame. Tap a page to move, retake or remove it.',
    addPage: 'Add page',
    camera: 'Take a photo',
    moveEarlier: 'Move earlier',
    moveLater: 'Move later',
    retake: 'Retake',
  },
  submit: 'Upload report',
  uploading: 'Uploading your report',
  uploadingHint: 'Keep Terang open until this finishes.',
  cancelUpload: 'Cancel upload',
  password: {
    title: 'This PDF is locked',
    message:
      'Clinics often use your NRIC or date of birth as the password. We use it once and never store it.',
    label: 'PDF password',
    submit: 'Unlock',
  },
  pageChooser: {
    title: 'Choose the pages to read',
    subtitle: (pageCount: number, limit: number): string =>
      `This PDF has ${pageCount} pages, and Terang reads up to ${limit}. The whole file stays in your Locker.`,
    openFile: 'Look through the PDF',
    selectFirst: (count: number): string => `Select the first ${count}`,
    showMore: 'Show more pages',
    submit: (count: number): string =>
      count === 0 ? 'Choose at least one page' : `Upload ${formatCount(count, 'page')}`,
  },
} as const;

const detail = {
  fallbackTitle: 'Report',
  notFound: {
    title: 'This report is no longer here',
    message: 'It has been deleted from your Locker.',
  },
  summary: 'In plain language',
  resultCount: (count: number): string => formatCount(count, 'result'),
  disclaimer:
    'Terang explains results for your education. It doesn’t diagnose or treat, so talk to your doctor about anything that concerns you.',
  processing: {
    title: 'Reading your report',
    message:
      'This usually takes a few seconds. It’s already safe in your Locker, so you can leave.',
  },
  failures: {
    unreadable_document: {
      title: 'We couldn’t read this file',
      message:
        'It may be damaged, or its text too faint. Download it again from your clinic, or take photos of the pages.',
    },
    unreadable_photo: {
      title: 'We couldn’t read this photo',
      message:
        'Take it again with the page flat, in even light, filling the frame. Hold still until the text is sharp.',
    },
    not_a_report: {
      title: 'We found no results here',
      message:
        'This doesn’t look like a health report. If it is one, you can add its results yourself.',
    },
    damaged_record: {
      title: 'This report can’t be opened',
      message:
        'Its stored copy didn’t pass our integrity check, so we show none of it. Your other reports aren’t affected. If you still have the original, delete this report and add it again.',
    },
    processing_failed: {
      title: 'We couldn’t finish reading this',
      message: 'Something went wrong on our side. Trying again usually works.',
    },
  },
  failureNote: 'The file stays in your Locker.',
  addMissedResult: 'Add a result we missed',
  addAnother: 'Add a clearer copy',
  unconfirmedCritical: (name: string): string => `${name}, if we read it right`,
  criticalResults: {
    title: (count: number): string => `${count} results to check today`,
    message:
      'These values are far outside the usual range. Check them against your report and, if no doctor has seen them, contact one today.',
  },
  viewResult: 'View result',
  missingDate: {
    title: 'When was this report?',
    message: 'We didn’t find a date on it. Until it has one, it stays out of your trends.',
  },
  dateSuggestion: {
    title: 'Is the date right?',
    printed_date: (current: string, suggested: string): string =>
      `You chose ${current}, but the report is dated ${suggested}.`,
    day_month_swapped: (current: string, suggested: string): string =>
      `The printed date could mean ${current} or ${suggested}.`,
    use: (date: string): string => `Use ${date}`,
    keep: (date: string): string => `Keep ${date}`,
  },
  duplicate: {
    title: 'You may already have this report',
    message: 'Another report in your Locker looks the same.',
  },
  birthDateMismatch: {
    title: 'Is this report yours?',
    message:
      'Its date of birth differs from the one in your profile. Someone else’s results would distort your trends.',
  },
  keepReport: 'Keep it',
  discardReport: 'Delete it',
  openDuplicate: 'See the other',
  retake: {
    title: 'The text on this copy is very small',
    message: 'Some results may be missing. A closer photo or the clinic’s PDF will read better.',
  },
  sections: {
    review: 'Please check these',
    reviewHint: 'They aren’t flagged or tracked until you confirm them.',
    attention: 'Results to look at',
    notInterpreted: 'Not interpreted',
    notInterpretedHint: 'Lines we don’t recognise. Tap one to match it to a test.',
    inRange: (count: number, total: number): string => `${count} of ${total} in range`,
  },
  narrative: {
    impressions: 'What the report concludes',
    followUps: 'Follow-up it advises',
    quote: (passage: string): string => `“${passage}”`,
    quotedFrom: (pageNumber: number): string => `Quoted from page ${pageNumber}`,
    terms: 'Terms in this report',
    negated: 'Report says not found',
  },
  menu: {
    open: 'Report options',
    share: 'Share this report',
    edit: { label: 'Rename or edit', description: 'Change its title, type or date' },
    addResult: { label: 'Add a result', description: 'Type in one that we missed' },
    retry: { label: 'Read it again', description: 'Your corrections are kept' },
    delete: { label: 'Delete report' },
  },
  editTitle: 'Report details',
  deletion: {
    title: 'Delete this report?',
    message:
      'Its files and results are removed from your Locker, trends and shared links. This can’t be undone.',
    confirm: 'Delete',
    done: 'Report deleted',
  },
} as const;

const pages = {
  title: 'Original report',
  page: (pageNumber: number): string => `Page ${pageNumber}`,
  position: (pageNumber: number, pageCount: number): string => `Page ${pageNumber} of ${pageCount}`,
  highlighted: (pageNumber: number, name: string): string =>
    `Page ${pageNumber}, with the line for ${name} highlighted`,
  openFile: 'Open file',
  openingFile: 'Opening…',
  chooseFile: 'Which photo?',
  photo: (photoNumber: number): string => `Photo ${photoNumber}`,
  previous: 'Previous page',
  next: 'Next page',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  lineOnPage: (pageNumber: number): string => `On your report, page ${pageNumber}`,
} as const;

export const reports = {
  types: {
    blood: 'Blood test',
    screening: 'Screening',
    checkup: 'Check-up',
    radiology: 'Radiology',
    other: 'Other',
  },
  addedOn: (date: string): string => `Added ${date}`,
  pageCount: (count: number): string => formatCount(count, 'page'),
  fields: {
    type: 'Type of report',
    date: 'Report date',
    printedDate: 'Use the date on the report',
    noDate: 'Choose a date',
    title: 'Title',
    optionalTitle: 'Title (optional)',
    titlePlaceholder: 'For example, Annual screening',
    missingTitle: 'Give this report a title.',
  },
  add,
  detail,
  pages,
  results,
} as const;
