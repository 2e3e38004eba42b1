import {Row, Table} from 'react-native-table-component';

/** A table of elements. `weights` share the width among its columns. */
const Grid = ({rows, weights = rows[0].map(() => 1), rowStyle}) => (
  <Table>
    {rows.map((cells, index) => (
      <Row key={index} data={cells} flexArr={weights} style={rowStyle} />
    ))}
  </Table>
);

export default Grid;
