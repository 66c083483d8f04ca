import { indexOfWord, isDigit, isRegular, latin1 } from '../syntax/bytes';
import { Byte, Lexer } from '../syntax/lexer';
import { Malformed } from '../syntax/malformed';

const PAINTS_PATH = new Set(['S', 's', 'f', 'F', 'f*', 'B', 'B*', 'b', 'b*', 'n']);
const OTHER_WORDS = new Set(
  `w J j M d ri i gs cm l c v y h W W* Tc Tw Tz TL Tf Tr Ts Td TD Tm T* Tj TJ CS cs SC SCN sc scn
   G g RG rg K k sh BI Do MP DP BX EX true false null`.split(/\s+/)
);
const END_OF_IMAGE = /^([\s\0>]EI(\s|$)|.EI\s+Q(\s|$))[ -~\t\r\n]*$/s;
const FIRST_LETTER = 'A'.charCodeAt(0);

interface Balance {
  /** Operators that end whatever the content left open. */
  closers: string;
  /** The position of each Q that restores a state the content never saved. */
  strayRestores: number[];
}

/** Wrapping content in q and Q isolates it only if its own q and Q pair up, and often they do not. */
export function balanceContent(content: Uint8Array): Balance {
  const lexer = new Lexer(content);
  const strayRestores: number[] = [];
  let saves = 0;
  let marks = 0;
  let inText = false;
  let inPath = false;

  for (let operator = nextOperator(lexer); operator; operator = nextOperator(lexer)) {
    if (operator === 'q') saves++;
    else if (operator === 'Q' && saves > 0) saves--;
    else if (operator === 'Q') strayRestores.push(lexer.position - 1);
    else if (operator === 'BT' || operator === 'ET') inText = operator === 'BT';
    else if (operator === 'BMC' || operator === 'BDC') marks++;
    else if (operator === 'EMC') marks = Math.max(0, marks - 1);
    else if (operator === 'm' || operator === 're') inPath = true;
    else if (operator === 'ID') skipInlineImage(lexer);
    else if (PAINTS_PATH.has(operator)) inPath = false;
    // Some viewers stop at an error, and would never reach what follows the content.
    else if (!OTHER_WORDS.has(operator)) throw new Malformed('The content has an unknown operator');
  }
  const closers =
    (inPath ? 'n\n' : '') + (inText ? 'ET\n' : '') + 'EMC\n'.repeat(marks) + 'Q\n'.repeat(saves);
  return { closers, strayRestores };
}

function nextOperator(lexer: Lexer): string | undefined {
  for (let byte = lexer.peek(); byte !== undefined; byte = lexer.peek()) {
    if (isDigit(byte)) {
      lexer.unsigned();
    } else if (byte === Byte.slash) {
      lexer.position++;
      lexer.skipWord();
    } else if (byte === Byte.openString || (byte === Byte.less && !lexer.sees('<<'))) {
      lexer.skipString();
    } else if (byte === Byte.less) {
      lexer.position += 2;
    } else if (isRegular(byte) && byte >= FIRST_LETTER) {
      return lexer.word();
    } else {
      lexer.position++;
    }
  }
  return undefined;
}

/** Image data has no length. As viewers do, take the first EI that an operator's text follows. */
function skipInlineImage(lexer: Lexer): void {
  const { bytes } = lexer;
  for (let at = lexer.position; (at = indexOfWord(bytes, 'EI', at + 1)) >= 0;) {
    if (END_OF_IMAGE.test(latin1(bytes.subarray(at - 1, at + 12)))) {
      lexer.position = at + 2;
      return;
    }
  }
  throw new Malformed('An inline image has no end');
}
