import {memo} from 'react';
import Card from 'common/Card/Card';
import Hint from 'common/Hint/Hint';
import Page from 'common/Screen/Page';
import PendingScreen from 'common/Screen/PendingScreen';
import Screen from 'common/Screen/Screen';
import XpFigures from 'components/Combat/XpFigures';
import {statusOf} from 'components/EncounterList/encounterWording';
import MemberRow from 'components/Parties/MemberRow';
import {useEncounter} from 'hooks/useEncounter';
import DraftPartyCard from './DraftPartyCard';
import EditorDock from './EditorDock';
import EditorMenu from './EditorMenu';
import MonstersCard from './MonstersCard';
import NotesCard from './NotesCard';
import SavedTreasure from './SavedTreasure';

const SettledPartyCard = ({encounter: {party, status}}) => (
  <Card isList title="Party">
    {party.map(member => (
      <MemberRow key={member.id} member={member} showsWounds={false} />
    ))}
    {status === 'active' && (
      <Hint>The fight is on. Add or remove anyone from there.</Hint>
    )}
  </Card>
);

const Editor = memo(({encounter, onBack}) => {
  const {id, status, party, savedParty, notes} = encounter;
  return (
    <Screen
      title={encounter.name}
      caption={statusOf(encounter)}
      onBack={onBack}
      actions={<EditorMenu encounter={encounter} />}
      dock={<EditorDock encounter={encounter} />}>
      <Page>
        {encounter.xpAward && (
          <Card title="XP summary">
            <XpFigures award={encounter.xpAward} />
          </Card>
        )}
        {status === 'draft' ? (
          <DraftPartyCard id={id} party={party} savedParty={savedParty} />
        ) : (
          <SettledPartyCard encounter={encounter} />
        )}
        <MonstersCard encounter={encounter} />
        <NotesCard id={id} notes={notes} />
        {encounter.treasure.map(treasure => (
          <SavedTreasure key={treasure.id} treasure={treasure} />
        ))}
      </Page>
    </Screen>
  );
});

const EncounterEditor = ({navigation, route}) => {
  const query = useEncounter(route.params.encounterId);
  return query.data ? (
    <Editor encounter={query.data} onBack={navigation.goBack} />
  ) : (
    <PendingScreen noun="encounter" query={query} onBack={navigation.goBack} />
  );
};

export default EncounterEditor;
