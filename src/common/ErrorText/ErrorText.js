import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Body} from 'common/Text/Text';

/** Shows and speaks an error. Draws nothing when there is none. */
const ErrorText = ({message}) => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <Body role="alert" tone="danger">
      {message}
    </Body>
  ) : null;
};

export default ErrorText;
