import {NON_AFFILIATION} from 'assets/legal/notices';
import Hint from 'common/Hint/Hint';

const NonAffiliation = () => <Hint>{NON_AFFILIATION}</Hint>;

export default NonAffiliation;
