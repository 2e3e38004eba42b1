import {useAnnouncement} from 'common/Notice/announce';
import {Body} from 'common/Text/Text';

/** Shows and speaks an error. Draws nothing when there is none. */
const ErrorText = ({message}) => {
  useAnnouncement(message);
  return message ? (
    <Body role="alert" tone="danger">
      {message}
    </Body>
  ) : null;
};

export default ErrorText;
