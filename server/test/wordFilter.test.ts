import { expect, test } from 'vitest';
import { maskOffensiveWords } from '../src/safety/wordFilter.ts';

test.each([
  'Mañana pantalón negro y medias negras',
  'El análisis de la disputa llega con retardo, feliz cumpleaños',
  'Kike, Fagner, Fagundes, Analía, Anuska, Fukuda, Shittu, Boobacar, Cummings and Dick Van Dyke',
  'Penistone bowled 455',
])('leaves "%s" unchanged', (text) => {
  expect(maskOffensiveWords(text)).toBe(text);
});

test.each([
  ['¡Hijo de PUTA, maricón!', '¡Hijo de ****, *******!'],
  ['pendejos y cabrones', '*******s y ******es'],
  ['shitty bullshit, assholes', '****ty bull****, ***holes'],
  ['xXfuckXx big_sh1t_9', 'xX****Xx big_****_9'],
])('masks "%s"', (text, expectedText) => {
  expect(maskOffensiveWords(text)).toBe(expectedText);
});
