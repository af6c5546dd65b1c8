import { buildMatch, SAM } from './fixtures';

const buildRefusal = (code) => [409, { error: { code, message: code } }];

/** A model of the server's rules for one match's racks. Methods return `[status, body]`. */
export class FakeMatchServer {
  entries = [];
  history = [];

  constructor(target) {
    this.target = target;
    this.publishMatch();
  }

  get match() {
    return this.history.at(-1);
  }

  get countedEntries() {
    return this.entries.filter((entry) => entry.status === 'counted');
  }

  publishMatch() {
    const racks = this.countedEntries.map((rack) => ({
      ...rack,
      merged_client_ids: this.entries
        .filter((entry) => entry.mergedInto === rack.client_id)
        .map((entry) => entry.client_id),
    }));
    this.history.push(buildMatch({ racks, target: this.target, revision: this.history.length }));
    return [200, this.match];
  }

  recordRack(body, enteredBy = SAM.id) {
    if (this.entries.some((entry) => entry.client_id === body.client_id)) return [200, this.match];

    const nextSeq = this.countedEntries.length + 1;
    const entry = { ...body, seq: body.seq ?? nextSeq, entered_by: enteredBy };
    const existingRack = this.countedEntries[entry.seq - 1];
    if (existingRack) {
      if (existingRack.winner_id !== entry.winner_id) return buildRefusal('rack_conflict');
      this.entries.push({ ...entry, status: 'merged', mergedInto: existingRack.client_id });
      return this.publishMatch();
    }
    if (this.match.state !== 'live') return buildRefusal('match_not_live');
    if (entry.seq !== nextSeq) return buildRefusal('rack_conflict');
    this.entries.push({ ...entry, status: 'counted' });
    return this.publishMatch();
  }

  undoRack(clientId) {
    const entry = this.entries.find(({ client_id }) => client_id === clientId);
    if (entry && entry.status !== 'counted') return [200, this.match];
    if (!entry || entry !== this.countedEntries.at(-1)) return buildRefusal('rack_conflict');
    entry.status = 'undone';
    return this.publishMatch();
  }
}
