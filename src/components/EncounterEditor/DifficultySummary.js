import Badge from 'common/Badge/Badge';
import {Fill, Inline} from 'common/Layout/Layout';
import {useAnnouncement} from 'common/Notice/announce';
import {Body, Caption, Heading, Subheading} from 'common/Text/Text';
import {dotted, formatNumber} from 'rules/wording';

const DifficultySummary = ({rating}) => {
  const {label, title, rawXp, multiplier, adjustedXp, bands} = rating;
  useAnnouncement(label);
  if (!label) {
    return <Subheading tone="muted">{title}</Subheading>;
  }
  const next = bands.find(({from}) => from > adjustedXp);
  return (
    <Inline>
      <Fill>
        <Heading>
          {formatNumber(adjustedXp)}
          <Body> adjusted XP</Body>
        </Heading>
        <Caption>
          {dotted(
            `${formatNumber(rawXp)} XP × ${multiplier}`,
            next &&
              `${formatNumber(next.from - adjustedXp)} short of ${next.label}`,
          )}
        </Caption>
      </Fill>
      <Badge title={label} />
    </Inline>
  );
};

export default DifficultySummary;
