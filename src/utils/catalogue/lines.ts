/** A long string of lines that is searched in place, never split. */
export class Lines {
  private readonly text: string;
  /** Where each line starts, and lastly where the text ends. */
  private readonly starts = [0];

  constructor(text: string) {
    this.text = text;
    for (let end = text.indexOf('\n'); end >= 0; end = text.indexOf('\n', end + 1)) {
      this.starts.push(end + 1);
    }
  }

  at(line: number): string {
    return this.text.slice(this.starts[line], this.starts[line + 1]);
  }

  /** The first lines that hold every needle. Each needle skips ahead to where the last was found. */
  holdingAll(needles: string[], most: number): number[] {
    const found: number[] = [];
    let line = 0;
    let agreeing = 0;
    for (let turn = 0; found.length < most; turn++) {
      const offset = this.text.indexOf(needles[turn % needles.length]!, this.starts[line]);
      if (offset < 0) {
        break;
      }
      if (offset >= this.starts[line + 1]!) {
        line = this.lineOf(offset, line);
        agreeing = 0;
      }
      if (++agreeing === needles.length) {
        found.push(line++);
        agreeing = 0;
      }
    }
    return found;
  }

  private lineOf(offset: number, fromLine: number): number {
    let low = fromLine;
    let high = this.starts.length - 1;
    while (high - low > 1) {
      const middle = Math.floor((low + high) / 2);
      if (this.starts[middle]! <= offset) {
        low = middle;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
