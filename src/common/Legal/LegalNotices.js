import notices from 'assets/legal/notices';
import Card from 'common/Card/Card';
import {Body} from 'common/Text/Text';

const LegalNotices = () =>
  notices.map(({title, paragraphs}) => (
    <Card key={title} title={title}>
      {paragraphs.map((paragraph, index) => (
        <Body key={index} selectable>
          {paragraph}
        </Body>
      ))}
    </Card>
  ));

export default LegalNotices;
