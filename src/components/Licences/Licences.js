import LegalNotices from 'common/Legal/LegalNotices';
import Page from 'common/Screen/Page';
import Screen from 'common/Screen/Screen';

const Licences = ({navigation}) => (
  <Screen title="Licences and credits" onBack={navigation.goBack}>
    <Page>
      <LegalNotices />
    </Page>
  </Screen>
);

export default Licences;
