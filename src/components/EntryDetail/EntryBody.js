import ItemBody from './ItemBody';
import SpellBody from './SpellBody';
import StatBlock from './StatBlock';

const BODIES = {monsters: StatBlock, spells: SpellBody, items: ItemBody};

const EntryBody = ({kind, ...props}) => {
  const Body = BODIES[kind];
  return <Body {...props} />;
};

export default EntryBody;
