import {useState} from 'react';
import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import Choices from 'common/Choices/Choices';
import {toOptions} from 'common/Choices/toOptions';
import EmptyState from 'common/EmptyState/EmptyState';
import {Inline} from 'common/Layout/Layout';
import {notify, notifyFailure} from 'common/Notice/notify';
import Dock from 'common/Screen/Dock';
import Page from 'common/Screen/Page';
import {useSheet} from 'common/Sheet/useSheet';
import EncounterChoiceSheet from 'components/EncounterList/EncounterChoiceSheet';
import {useOpenEntry} from 'hooks/useOpenEntry';
import {CR_BANDS, TREASURE_KINDS} from 'rules/treasure';
import {generateTreasure, saveTreasure} from 'store/actions';
import TreasureCard from './TreasureCard';

const KINDS = toOptions(TREASURE_KINDS);
const BANDS = toOptions(CR_BANDS, band => `CR ${band}`);

const TreasureTool = ({renderScreen}) => {
  const dispatch = useDispatch();
  const sheet = useSheet();
  const openItem = useOpenEntry('items');
  const [kind, setKind] = useState('individual');
  const [crBand, setCrBand] = useState(CR_BANDS[0]);
  const [treasure, setTreasure] = useState(null);

  const handleGenerate = () =>
    dispatch(generateTreasure({kind, crBand})).then(setTreasure, notifyFailure);

  const saveTo = async ({id, name}) => {
    await dispatch(saveTreasure(id, treasure));
    notify({title: `Saved to ${name}`});
  };

  const content = treasure ? (
    <Page>
      <TreasureCard treasure={treasure} onOpenItem={openItem} />
    </Page>
  ) : (
    <EmptyState
      icon="gem"
      title="No treasure yet"
      message="Roll one creature's pockets, or a whole lair's hoard."
    />
  );

  const dock = (
    <Dock>
      <Choices
        label="Kind of treasure"
        options={KINDS}
        value={kind}
        onChange={setKind}
      />
      <Choices
        label="CR band"
        options={BANDS}
        value={crBand}
        onChange={setCrBand}
      />
      <Inline wrap>
        {treasure && (
          <Button
            title="Save to encounter"
            variant="outline"
            onPress={() =>
              sheet.open(
                <EncounterChoiceSheet
                  title="Save to encounter"
                  onChoose={saveTo}
                />,
              )
            }
          />
        )}
        <Button grow title="Generate" onPress={handleGenerate} />
      </Inline>
    </Dock>
  );

  return renderScreen(content, dock);
};

export default TreasureTool;
