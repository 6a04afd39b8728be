import { once } from 'node:events';
import smpp from 'smpp';

const DELIVERY_RECEIPT_CLASS = 4;

/** A carrier on loopback. While paused, it acknowledges nothing, so a backlog forms in Kannel. */
export async function startSmppCarrier() {
  const segments = [];
  const heldAcknowledgements = [];
  let session;
  let isPaused = false;
  let nextMessageId = 1;

  function acknowledgeSegment(pdu) {
    const messageId = String(nextMessageId++);
    session.send(pdu.response({ message_id: messageId }));
    return messageId;
  }

  const server = smpp.createServer((newSession) => {
    newSession.on('error', () => newSession.destroy());
    newSession.on('enquire_link', (pdu) => newSession.send(pdu.response()));
    newSession.on('bind_transceiver', (pdu) => {
      newSession.send(pdu.response());
      session = newSession;
    });
    newSession.on('submit_sm', (pdu) => {
      const segment = {
        to: `+${pdu.destination_addr}`,
        text: pdu.short_message.message,
        partIndex: pdu.short_message.udh?.[0].at(-1) ?? 1,
      };
      segments.push(segment);
      const acknowledge = () => (segment.messageId = acknowledgeSegment(pdu));
      if (isPaused) heldAcknowledgements.push(acknowledge);
      else acknowledge();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    segments,
    isBound: () => session !== undefined,
    getText: (phone) =>
      segments
        .filter(({ to }) => to === phone)
        .sort((first, second) => first.partIndex - second.partIndex)
        .map(({ text }) => text)
        .join(''),
    pauseAcknowledgements: () => (isPaused = true),
    resumeAcknowledgements() {
      isPaused = false;
      heldAcknowledgements.splice(0).forEach((acknowledge) => acknowledge());
    },
    deliverReply: (from, text) =>
      session.deliver_sm({
        source_addr: from.slice(1),
        source_addr_ton: 1,
        destination_addr: '12025550100',
        short_message: text,
      }),
    deliverReceipt: ({ to, messageId }, state) =>
      session.deliver_sm({
        source_addr: to.slice(1),
        source_addr_ton: 1,
        destination_addr: '12025550100',
        esm_class: DELIVERY_RECEIPT_CLASS,
        short_message: `id:${messageId} sub:001 dlvrd:001 submit date:2702011200 done date:2702011200 stat:${state} err:000 text:`,
      }),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
