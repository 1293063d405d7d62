import type { ChatMessage } from '@flower/domain/chat';

interface TeamWords {
  /** Their question, unless she has written or they have decided since. */
  question: ChatMessage | undefined;
  /** How her last complaint ended, unless the receipt was rejected since. */
  outcome: ChatMessage | undefined;
}

/** What still stands of all that the team has said about a receipt. */
export function teamWords(newestFirst: ChatMessage[]): TeamWords {
  const lastTurn = newestFirst.find(({ senderRole, about }) => senderRole === 'owner' || about?.kind !== 'mention');
  const lastStep = newestFirst.find(({ about }) => about?.kind !== 'mention' && about?.kind !== 'question');
  return {
    question: lastTurn?.about?.kind === 'question' ? lastTurn : undefined,
    outcome: lastStep?.about?.kind === 'settled' ? lastStep : undefined,
  };
}
