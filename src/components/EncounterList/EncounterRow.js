import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import Badge from 'common/Badge/Badge';
import Icon from 'common/Icon/Icon';
import {Fill, Inline} from 'common/Layout/Layout';
import SwipeRow from 'common/SwipeRow/SwipeRow';
import {Body, Caption, Subheading} from 'common/Text/Text';
import {useRating} from 'hooks/useRating';
import {COMBAT, ENCOUNTER_EDITOR} from 'navigation/routes';
import {dotted, formatNumber} from 'rules/wording';
import {groupTitle, statusOf} from './encounterWording';
import {useEncounterActions} from './useEncounterActions';

const EncounterRow = ({encounter, onChanged}) => {
  const {id, name, status, party, monsters, xpAward} = encounter;
  const navigation = useNavigation();
  const rating = useRating(encounter);
  const actions = useEncounterActions(encounter, {
    onDuplicated: onChanged,
    onDeleted: onChanged,
  });
  const isActive = status === 'active';
  const partySize = party.length > 0 ? `Party of ${party.length}` : 'No party';

  return (
    <SwipeRow
      id={id}
      label={[name, rating.title, partySize, statusOf(encounter)].join(', ')}
      actions={actions}
      onPress={() =>
        navigation.navigate(isActive ? COMBAT : ENCOUNTER_EDITOR, {
          encounterId: id,
        })
      }>
      <Inline>
        <Fill>
          <Subheading>{name}</Subheading>
        </Fill>
        {rating.label && <Badge title={rating.label} />}
      </Inline>
      <Body tone="muted" numberOfLines={2}>
        {rating.label ? monsters.map(groupTitle).join(', ') : rating.title}
      </Body>
      <Inline>
        <Icon name="party" size={16} tone="muted" />
        <Fill>
          <Caption>
            {dotted(
              partySize,
              xpAward && `${formatNumber(xpAward.each)} XP each`,
            )}
          </Caption>
        </Fill>
        <Badge
          title={statusOf(encounter)}
          hue={isActive ? 'blue' : undefined}
        />
      </Inline>
    </SwipeRow>
  );
};

export default memo(EncounterRow);
