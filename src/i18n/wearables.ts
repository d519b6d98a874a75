import { formatCount } from './plural';

export const wearables = {
  title: 'Wearables',
  averagesTitle: 'Daily averages',
  providers: {
    apple_health: 'Apple Health',
    google_health: 'Google Health',
    oura: 'Oura',
    whoop: 'WHOOP',
    fitbit: 'Fitbit',
  },
  /** What each phone's own settings call its health store. */
  healthStores: { apple_health: 'Apple Health', google_health: 'Health Connect' },
  metrics: {
    sleep_minutes: 'Sleep',
    sleep_onset_time: 'Bedtime',
    resting_hr: 'Resting heart rate',
    steps: 'Steps',
    active_minutes: 'Active minutes',
    hrv_ms: 'Heart rate variability',
  },
  shortMetricNames: {
    sleep_minutes: 'Sleep',
    sleep_onset_time: 'Bedtime',
    resting_hr: 'Resting HR',
    steps: 'Steps',
    active_minutes: 'Activity',
    hrv_ms: 'HRV',
  },
  today: 'Today',
  todaySoFar: 'Today so far',
  yesterday: 'Yesterday',
  manage: 'Manage',
  notProvided: 'not provided by this device',
  prompt: {
    title: 'Connect a wearable',
    subtitle: 'See your sleep, activity and heart rate beside your results.',
  },
  reconnectPrompt: (provider: string) => ({
    title: `Reconnect ${provider}`,
    subtitle: 'New days have stopped coming through.',
  }),
  reportContext: {
    title: 'The 30 days before this report',
    datedTitle: (date: string) => `The 30 days before ${date}`,
    note: (minDayCount: number, maxDayCount: number) =>
      `Your wearable’s averages over ${minDayCount < maxDayCount ? `${minDayCount} to ` : ''}${maxDayCount} recorded days. They set the scene for a result and don’t show what caused it.`,
  },
  patternProgress: {
    title: 'Patterns are on their way',
    dayCount: (recordedDayCount: number, requiredDayCount: number) =>
      `${recordedDayCount} of ${requiredDayCount} days`,
    message: (remainingDayCount: number) =>
      `After ${formatCount(remainingDayCount, 'more day')} of data, Terang starts looking at how your sleep, activity and heart rate go together.`,
  },
  metric: {
    period: 'Period',
    dayCount: (dayCount: number) => formatCount(dayCount, 'day'),
    average: (windowDays: number) => `${windowDays}-day average`,
    showAverage: 'Show average',
    provider: (name: string) => `From ${name}`,
    noValue: 'No data',
    emptyWindow: (windowDays: number) => `Nothing was recorded in the last ${windowDays} days.`,
    chartSummary: (name: string, dayCount: number, windowDays: number) =>
      `${name} by day. ${dayCount} of the last ${windowDays} days have data.`,
    hourTick: (hourCount: number) => `${hourCount} h`,
    thousandTick: (thousandCount: number) => `${thousandCount}k`,
    extremes: { min: 'Lowest', max: 'Highest' },
    durationExtremes: { min: 'Shortest', max: 'Longest' },
    timeExtremes: { min: 'Earliest', max: 'Latest' },
    coverage: (dayCount: number, windowDays: number) =>
      `${dayCount} of ${windowDays} days recorded. Days without data are left blank and don’t count towards the average.`,
    daysTitle: 'Day by day',
    showAllDays: (dayCount: number) => `Show all ${dayCount} days`,
    aboutTitle: 'About this measure',
    question: (name: string, windowDays: number) =>
      `What was my average ${name.toLowerCase()} over the last ${windowDays} days?`,
    empty: {
      title: 'Nothing in the last 90 days',
      message: 'Connect or sync a device that records this, and it will appear here.',
    },
    openConnections: 'Open Connections',
  },
  connections: {
    title: 'Connections',
    subtitle: 'Bring in sleep, activity and heart data from the devices you already wear.',
    activeTitle: 'Your connections',
    availableTitle: 'Available',
    unavailableTitle: 'Not on this phone',
    privacyNote:
      'Terang only reads, and keeps one figure a day for each measure. It never contacts these services or writes to them.',
    openPrivacyNotice: 'Read the privacy notice',
    connect: 'Connect',
    reconnect: 'Reconnect',
    disconnect: 'Disconnect',
    syncNow: 'Sync now',
    deleteData: 'Delete synced data',
    actionLabel: (action: string, provider: string) => `${action}: ${provider}`,
    statuses: {
      connected: 'Connected',
      expired: 'Access lost',
      error: 'Sync failed',
      disconnected: 'Not connected',
    },
    syncing: 'Syncing…',
    lastSync: (relativeTime: string) => `Last synced ${relativeTime}`,
    neverSynced: 'Not synced yet',
    synced: (provider: string) => `${provider} is up to date`,
    nothingSynced: (provider: string) => `Nothing came through from ${provider}`,
    storeDescription: 'Phone and watch',
    appDescription: (store: string) => `Through ${store}`,
    sharingSteps: {
      oura: (store: string) => `In the Oura app’s settings, turn on sharing with ${store}.`,
      whoop: (store: string) => `In the WHOOP app, open Integrations and connect ${store}.`,
      fitbit: (store: string) =>
        `In the Fitbit app’s settings, turn on sharing with ${store} if your version offers it.`,
    },
    unavailable: {
      apple_health: 'Only available on iPhone',
      google_health: 'Only available on Android',
      missingStore: (store: string) => `Needs ${store}, which this phone doesn’t have`,
      outdatedStore: (store: string) => `Install or update ${store} to connect`,
    },
    problems: {
      denied: (store: string) => `Terang isn’t allowed to read from ${store}.`,
      expired: (store: string) => `Terang can no longer read this from ${store}.`,
      empty: (store: string) => `No data came through from ${store}.`,
      error: (store: string) =>
        `${store} couldn’t be read. What you synced before is safe; try syncing again.`,
    },
    permissionSteps: {
      apple_health: 'Check Terang’s access in Settings, under Privacy & Security, then Health.',
      google_health: 'Check Terang’s access in Settings, under App permissions.',
    },
    disconnectDialog: (provider: string) => ({
      title: `Disconnect ${provider}?`,
      message: 'Terang will stop syncing. The days already synced stay unless you delete them.',
      confirm: 'Disconnect',
      done: `${provider} disconnected`,
    }),
    alsoDeleteData: 'Also delete the synced data and any patterns found in it',
    deleteDialog: (provider: string) => ({
      title: `Delete your ${provider} data?`,
      message:
        'This removes the synced days from Terang, with any patterns found in them. Nothing changes on your device.',
      confirm: 'Delete',
      done: `${provider} data deleted`,
    }),
  },
} as const;
