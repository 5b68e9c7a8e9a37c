import bidiFactory from 'bidi-js';

const bidi = bidiFactory();

/** Text of one script and one direction, in the order in which it was typed. */
export interface Run {
  text: string;
  script: 'latin' | 'urdu';
  rightToLeft: boolean;
}

/** A line's runs from left to right. Urdu digits are an Urdu run that reads left to right. */
export function visualRuns(line: string): Run[] {
  const embedding = bidi.getEmbeddingLevels(line);
  const runs: Run[] = [];
  let lastLevel = -1;
  for (const index of bidi.getReorderedIndices(line, embedding)) {
    const unit = line.charAt(index);
    const level = embedding.levels[index]!;
    const rightToLeft = level % 2 === 1;
    const script = rightToLeft || /\p{Script_Extensions=Arabic}/u.test(unit) ? 'urdu' : 'latin';
    const run = runs.at(-1);
    if (run?.script === script && level === lastLevel) {
      run.text = rightToLeft ? unit + run.text : run.text + unit;
    } else {
      runs.push({ text: unit, script, rightToLeft });
    }
    lastLevel = level;
  }
  return runs;
}
