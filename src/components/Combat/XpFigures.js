import Figures from 'common/Figures/Figures';
import {formatNumber} from 'rules/wording';

const XpFigures = ({award: {total, players, each}}) => (
  <Figures
    figures={{
      'Total XP': formatNumber(total),
      Players: players,
      'XP per player': formatNumber(each),
    }}
  />
);

export default XpFigures;
