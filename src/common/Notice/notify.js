import Toast from 'react-native-toast-message';
import {failureMessage} from 'common/Attempt/failureMessage';
import {announce} from './announce';

/** Shows a Notice at the top for a few seconds, and speaks it. */
export const notify = notice => {
  Toast.show({type: 'notice', props: notice});
  announce(`${notice.title} ${notice.figure ?? ''}`.trim());
};

export const notifyFailure = (error, fallbackMessage) =>
  notify({icon: 'alert', title: failureMessage(error, fallbackMessage)});

/** For when what a notice says has been taken back. */
export const clearNotice = () => Toast.hide();
