import {rollDie} from './chance';

export const shuffled = (choices, random) => {
  const order = [...choices];
  for (let last = order.length - 1; last > 0; last--) {
    const other = rollDie(last + 1, random) - 1;
    const moved = order[other];
    order[other] = order[last];
    order[last] = moved;
  }
  return order;
};
