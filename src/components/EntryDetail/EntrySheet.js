import Sheet from 'common/Sheet/Sheet';
import {KINDS} from 'components/Compendium/kinds';
import {useQuery} from 'hooks/useQuery';
import {capitalize} from 'rules/wording';
import {loadEntry} from 'store/actions';
import EntryBody from './EntryBody';

/** A spell's or an item's page as a sheet, so that a fight stays on screen. */
const EntrySheet = ({kind, id}) => {
  const {data: entry, error} = useQuery(loadEntry, {kind, id});
  const {noun, headline} = KINDS[kind];
  return (
    <Sheet
      holdsCards
      title={entry?.name ?? capitalize(noun)}
      caption={entry && headline(entry)}
      error={error}>
      {entry && <EntryBody kind={kind} entry={entry} />}
    </Sheet>
  );
};

export default EntrySheet;
