import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Stack} from 'common/Layout/Layout';
import {Prose, Subheading} from 'common/Text/Text';
import {readRulesText} from 'rules/rulesText';
import {linkSpells} from 'rules/spellMentions';
import {space} from 'theme/metrics';
import RulesTable from './RulesTable';
import Spans from './Spans';

const Paragraph = props => (
  <Prose>
    <Spans {...props} />
  </Prose>
);

const Headline = props => (
  <Subheading role="heading">
    <Spans {...props} />
  </Subheading>
);

const ListItem = ({marker, depth, ...props}) => (
  <View style={[styles.item, {marginLeft: depth * space.lg}]}>
    <Prose>{marker}</Prose>
    <Prose style={styles.itemText}>
      <Spans {...props} />
    </Prose>
  </View>
);

const BLOCKS = {
  paragraph: Paragraph,
  heading: Headline,
  listItem: ListItem,
  table: RulesTable,
};

// "Scimitar." runs into the first paragraph, as in a printed stat block.
const withLead = (blocks, lead) => {
  const span = {text: `${lead.replace(/\.$/, '')}. `, isBold: true};
  const [first, ...rest] = blocks;
  return first?.type === 'paragraph'
    ? [{...first, spans: [span, ...first.spans]}, ...rest]
    : [{type: 'paragraph', spans: [span]}, ...blocks];
};

/** Markdown as rules text. `rollLabel` names its rolls in the history. */
const RulesText = ({text, lead, spellIds, ...spanProps}) => {
  const blocks = useMemo(() => {
    const plain = readRulesText(text);
    const linked = spellIds ? linkSpells(plain, spellIds) : plain;
    return lead ? withLead(linked, lead) : linked;
  }, [text, lead, spellIds]);

  return (
    <Stack>
      {blocks.map(({type, ...block}, index) => {
        const Block = BLOCKS[type];
        return <Block key={index} {...block} {...spanProps} />;
      })}
    </Stack>
  );
};

const styles = StyleSheet.create({
  item: {flexDirection: 'row', gap: space.sm},
  itemText: {flex: 1},
});

export default RulesText;
