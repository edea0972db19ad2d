import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildBowlRecord } from '../../dev/testing/builders';
import {
  enterText,
  openEditor,
  openEditorFromRecord,
  pressOption,
  saveBowl,
  selectShop,
} from '../../dev/testing/editor';
import { pressButton, pressControl } from '../../dev/testing/renderApp';
import * as appTextModule from '../components/ui/AppText';
import { BOWL_DEFAULTS } from '../domain/bowlRecord';
import type { DateTimePickerProps } from '../platform/DateTimePicker';
import { yieldToEventLoop } from '../services/processInBatches';

describe('saving', () => {
  it('needs only a shop', async () => {
    const context = await openEditor();

    await selectShop('Mita Honten');

    expect(await saveBowl(context)).toMatchObject([
      { ...BOWL_DEFAULTS, shopId: 'jiro-mita', menuName: 'Ramen', publishState: 'local' },
    ]);
  });

  it('stores every field', async () => {
    const context = await openEditor();

    await selectShop('Senrigan');
    enterText('Menu', ' 小ぶた ');
    enterText('Price', '１,０５０円');
    pressOption('Noodles', 'Less');
    for (const request of ['Firm', 'Light', 'Less oil']) await pressControl('checkbox', request);
    pressOption('Garlic', 'Extra more');
    pressOption('Vegetables', 'More');
    pressOption('Fat', 'Normal');
    pressOption('Seasoning', 'More');
    pressOption('Score', '3 stars');
    pressOption('Emulsification', '4 Emulsified');
    pressOption('Vegetable doneness', '1 Crisp');
    pressOption('Pork', '5 Best');
    pressOption('Variance', 'Above par');
    await pressControl('switch', 'Finished soup');
    enterText('Note', 'Long queue');

    expect(await saveBowl(context)).toMatchObject([
      {
        shopId: 'senrigan',
        menuName: '小ぶた',
        priceYen: 1050,
        noodleAmount: 'less',
        firm: true,
        light: true,
        lessOil: true,
        callGarlic: 'extraMore',
        callVeg: 'more',
        callFat: 'normal',
        callSeasoning: 'more',
        score: 3,
        emulsion: 4,
        vegDone: 1,
        pork: 5,
        variance: 'above',
        finishedSoup: true,
        note: 'Long queue',
      },
    ]);
  });

  it('creates one record from a double tap', async () => {
    const context = await openEditor();
    await selectShop('Mita Honten');

    fireEvent.press(screen.getByText('Save bowl'));
    const records = await saveBowl(context);

    expect(records).toHaveLength(1);
  });

  it('names a badge that the bowl earned', async () => {
    const context = await openEditor();
    await selectShop('Mita Honten');

    await saveBowl(context);

    expect(screen.getByText('Bowl saved. Badge earned: First bowl')).toBeOnTheScreen();
  });

  it('keeps the editor open after a failed write, and succeeds on the next attempt', async () => {
    const context = await openEditorFromRecord(buildBowlRecord(), 'Edit');
    enterText('Note', 'Long queue');
    const connection = await context.openSqlConnection();
    await connection.execAsync('ALTER TABLE records RENAME TO unavailable_records');
    await pressButton('Save bowl');
    await screen.findByText(/^Couldn’t save/);

    await connection.execAsync('ALTER TABLE unavailable_records RENAME TO records');

    expect(await saveBowl(context)).toMatchObject([{ note: 'Long queue' }]);
  });
});

describe('validation', () => {
  it('shows every error and keeps the typed text', async () => {
    await openEditor();
    enterText('Menu', ' ');
    enterText('Price', '9.50');
    enterText('Note', 'x'.repeat(501));

    await pressButton('Save bowl');

    const alerts = await screen.findAllByRole('alert');
    expect(alerts.map((alert) => alert.props.children)).toEqual([
      'Choose a shop.',
      'Enter the menu name.',
      'Enter a whole number from 0 to 99,999.',
      'Keep the note to 500 characters or fewer.',
    ]);
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('9.50');
  });

  it('counts an emoji as one character', async () => {
    await openEditor();

    enterText('Menu', '🍜'.repeat(40));

    expect(await screen.findByText('40/40')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  const foreignRecord = buildBowlRecord({ servedAt: '2024-05-06T23:40:15-03:30' });

  it('clears a rating that is pressed again', async () => {
    const context = await openEditorFromRecord(buildBowlRecord({ score: 4, pork: 5 }), 'Edit');

    pressOption('Score', '4 stars');
    pressOption('Pork', '5 Best');

    expect(await saveBowl(context)).toMatchObject([{ score: null, pork: null }]);
  });

  it('leaves servedAt unchanged when another field changes', async () => {
    const context = await openEditorFromRecord(foreignRecord, 'Edit');

    pressOption('Garlic', 'More');

    expect(await saveBowl(context)).toMatchObject([{ servedAt: foreignRecord.servedAt }]);
  });

  it('keeps the UTC offset when the time changes', async () => {
    const DateTimePicker = jest.fn((_props: DateTimePickerProps) => null);
    const context = await openEditorFromRecord(foreignRecord, 'Edit', {
      overrides: { DateTimePicker },
    });

    await pressButton(/^Served: /);
    act(() => DateTimePicker.mock.lastCall?.[0].onChange(new Date(2024, 4, 5, 12, 30)));

    expect(await saveBowl(context)).toMatchObject([{ servedAt: '2024-05-05T12:30:00-03:30' }]);
  });
});

describe('footer', () => {
  it('updates the signboard with the call', async () => {
    await openEditor();

    pressOption('Garlic', 'More');

    expect(await screen.findByLabelText('Signboard: More garlic')).toBeOnTheScreen();
  });

  it('collapses to Save while the keyboard is open', async () => {
    await openEditor();

    act(() => {
      DeviceEventEmitter.emit('keyboardWillShow', {
        endCoordinates: { screenY: 500, height: 344 },
      });
    });

    expect(screen.queryByLabelText(/^Signboard: /)).not.toBeOnTheScreen();
    expect(screen.getByText('Save bowl')).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  /** Returns the distinct texts that are rendered as a result of `changeControl`. */
  async function listRenderedTexts(changeControl: () => void) {
    const renderSpy = jest.spyOn(appTextModule, 'AppText');
    await openEditor();
    // The publish toggle renders once more when its nickname query resolves.
    await act(yieldToEventLoop);
    renderSpy.mockClear();
    await act(async () => changeControl());
    return [...new Set(renderSpy.mock.calls.map(([props]) => props.children))];
  }

  it('re-renders only the changed call and the preview', async () => {
    const texts = await listRenderedTexts(() => pressOption('Garlic', 'More'));

    expect(texts).toEqual([
      'Garlic',
      'None',
      'Normal',
      'More',
      'Extra more',
      'Your call',
      'More\u00a0garlic',
    ]);
  });

  it('re-renders only the text field that is typed in', async () => {
    const texts = await listRenderedTexts(() => enterText('Note', 'Long queue'));

    expect(texts).toEqual(['Note']);
  });
});
