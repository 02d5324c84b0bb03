import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

export const haptics = {
  triggerWarning: () => trigger(HapticFeedbackTypes.notificationWarning),
  triggerSuccess: () => trigger(HapticFeedbackTypes.notificationSuccess),
};
