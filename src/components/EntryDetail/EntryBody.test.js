import {NavigationContainer} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import items from 'assets/content/items.json';
import monsters from 'assets/content/monsters.json';
import spells from 'assets/content/spells.json';
import {settle} from 'test/renderApp';
import {startStore} from 'test/startStore';
import EntryBody from './EntryBody';

const MARKDOWN = /[*_|#`]/;

const textsIn = node =>
  typeof node === 'string' ? [node] : (node.children ?? []).flatMap(textsIn);

test.each(Object.entries({monsters, spells, items}))(
  'all bundled %s render with no stray Markdown',
  async (kind, entries) => {
    const store = await startStore();
    const shown = [];

    for (const entry of entries) {
      render(
        <Provider store={store}>
          <NavigationContainer>
            <EntryBody kind={kind} entry={entry} />
          </NavigationContainer>
        </Provider>,
      );
      await settle();
      shown.push(...[screen.toJSON()].flat().flatMap(textsIn));
      screen.unmount();
    }

    expect(shown.filter(text => text === 'SRD 5.1')).toHaveLength(
      entries.length,
    );
    expect(shown.filter(text => MARKDOWN.test(text))).toEqual([]);
  },
);
