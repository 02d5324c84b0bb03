export const REPORT_FREQUENCY_OPTIONS = [
  {
    value: 'weekly',
    label: 'Weekly',
    description: 'Monday at 6 AM, for the past week',
  },
  {
    value: 'daily',
    label: 'Daily',
    description: 'Every day at 6 AM, for the day before',
  },
  { value: 'none', label: 'None', description: 'No report email' },
];
