import Card from 'common/Card/Card';
import Chevron from 'common/Icon/Chevron';
import NonAffiliation from 'common/Legal/NonAffiliation';
import ListRow from 'common/ListRow/ListRow';
import Page from 'common/Screen/Page';
import Screen from 'common/Screen/Screen';
import {Caption} from 'common/Text/Text';
import {LICENCES} from 'navigation/routes';
import manifest from '../../../package.json';
import CloudCard from './CloudCard';
import DataCard from './DataCard';
import FilesCard from './FilesCard';
import RulesCard from './RulesCard';

const Settings = ({navigation}) => (
  <Screen title="Settings" caption="Backup, rules and licences">
    <Page>
      <FilesCard />
      <CloudCard />
      <RulesCard />
      <DataCard />
      <Card
        isList
        title="Emberturn"
        action={<Caption>Version {manifest.version}</Caption>}>
        <ListRow
          title="Licences and credits"
          caption="The rules are used under the Open Game License"
          onPress={() => navigation.navigate(LICENCES)}>
          <Chevron />
        </ListRow>
        <NonAffiliation />
      </Card>
    </Page>
  </Screen>
);

export default Settings;
