import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {failureMessage} from 'common/Attempt/failureMessage';

/** Shows a Notice at the top for a few seconds, and speaks it. */
export const notify = notice => {
  Toast.show({type: 'notice', props: notice});
  AccessibilityInfo.announceForAccessibility(
    `${notice.title} ${notice.figure ?? ''}`.trim(),
  );
};

export const notifyFailure = (error, fallbackMessage) =>
  notify({icon: 'alert', title: failureMessage(error, fallbackMessage)});
