/** The words and icon names that users see for the API's enum values. */

export const SCORE_LABELS = {
  shareOfShelfPct: { label: 'Share of shelf', icon: 'view-column-outline' },
  availabilityPct: { label: 'Availability', icon: 'check-decagram-outline' },
  stockCompliancePct: { label: 'Stock', icon: 'package-variant-closed' },
  planogramCompliancePct: { label: 'Planogram', icon: 'floor-plan' },
  priceCompliancePct: { label: 'Price', icon: 'tag-outline' },
  popCompliancePct: { label: 'POP', icon: 'sign-real-estate' },
  overallScorePct: { label: 'Overall', icon: 'speedometer' },
  scorecardCompliancePct: { label: 'Scorecard', icon: 'bullseye-arrow' },
};

/** By the `type` of a task. */
export const TASK_ICONS = {
  mission: 'target',
  shelf: SCORE_LABELS.shareOfShelfPct.icon,
  stock: SCORE_LABELS.stockCompliancePct.icon,
  planogram: SCORE_LABELS.planogramCompliancePct.icon,
  price: SCORE_LABELS.priceCompliancePct.icon,
  pop: SCORE_LABELS.popCompliancePct.icon,
  placement: 'star-four-points-outline',
  form: 'clipboard-text-outline',
};

/** By the result of `getDisplayStatus`. */
export const VISIT_STATUS_LABELS = {
  planned: { label: 'Planned', tone: 'neutral' },
  unplanned: {
    label: 'Unplanned',
    tone: 'neutral',
    icon: 'map-marker-plus-outline',
  },
  missed: { label: 'Missed', tone: 'danger', icon: 'calendar-alert' },
  in_progress: { label: 'In progress', tone: 'info', icon: 'progress-clock' },
  completed: { label: 'Ready to submit', tone: 'info', icon: 'check' },
  submitted: {
    label: 'Submitted',
    tone: 'warning',
    icon: 'cloud-upload-outline',
  },
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-check-outline' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'undo-variant' },
  skipped: { label: 'Skipped', tone: 'warning', icon: 'store-off-outline' },
};

export const FLAG_LABELS = {
  outside_geofence: {
    label: 'Outside store area',
    icon: 'map-marker-alert-outline',
  },
  short_visit: { label: 'Short visit', icon: 'timer-alert-outline' },
  location_unverified: {
    label: 'Location unverified',
    icon: 'map-marker-question-outline',
  },
  mock_location: { label: 'Mock location', icon: 'map-marker-off-outline' },
  clock_skew: { label: 'Phone clock was off', icon: 'clock-alert-outline' },
  photo_missing: { label: 'Photo missing', icon: 'image-off-outline' },
};

export const SKIP_REASON_LABELS = {
  closed: 'Store closed',
  entry_refused: 'Entry refused',
  other: 'Other reason',
};

export const PLACEMENT_TYPE_LABELS = {
  end_cap: 'End cap',
  island: 'Island',
  cooler: 'Cooler',
  other: 'Other',
};

export const MISSION_RULE_LABELS = {
  oos: { label: 'Out of stock', tone: 'danger' },
  low_stock: { label: 'Low stock', tone: 'warning' },
  sales_drop: { label: 'Sales drop', tone: 'info' },
};

export const FIELD_TYPE_LABELS = {
  text: { label: 'Text', icon: 'text' },
  number: { label: 'Number', icon: 'numeric' },
  yes_no: { label: 'Yes or no', icon: 'toggle-switch-outline' },
  single_choice: { label: 'Single choice', icon: 'radiobox-marked' },
  photo: { label: 'Photo', icon: 'camera-outline' },
  date: { label: 'Date', icon: 'calendar-outline' },
};

export const MISSION_STATUS_LABELS = {
  suggested: { label: 'Suggested', tone: 'neutral' },
  accepted: { label: 'Accepted', tone: 'info' },
  assigned: { label: 'Assigned', tone: 'info', icon: 'calendar-check-outline' },
  done: { label: 'Done', tone: 'success', icon: 'check' },
  dismissed: { label: 'Deleted', tone: 'neutral', icon: 'trash-can-outline' },
};

export const ROLE_LABELS = { rep: 'Field rep', supervisor: 'Supervisor' };

export function formatCategory(category) {
  return category === '' ? 'No category' : category;
}
