import { groupBy } from '@evenkeel/domain/collections';
import { html, type Html } from '@evenkeel/domain/html';
import { formatPhoneNumber } from '@evenkeel/domain/phoneNumbers';
import type { FakeMailer } from './fakes/FakeMailer';
import type { FakeSmsSender } from './fakes/FakeSmsSender';

function renderMessage(text: string): Html {
  const parts = text
    .split(/(https?:\/\/\S+)/)
    .map((part, index) => (index % 2 === 1 ? html`<a href="${part}">${part}</a>` : part));
  return html`<p>${parts}</p>`;
}

function renderConversation(phone: string, smsSender: FakeSmsSender): Html {
  return html`<section>
    <h3>${formatPhoneNumber(phone)}</h3>
    <form method="post" action="/inbox/reply">
      <input type="hidden" name="phone" value="${phone}" />
      <input name="text" aria-label="Reply as ${phone}" placeholder="YES, OK, STOP, TAKEN…" />
      <button>Reply</button>
      <button formaction="/inbox/failure">
        ${smsSender.failingNumbers.has(phone) ? 'Deliver texts again' : 'Make texts fail'}
      </button>
    </form>
    ${smsSender.listBodies(phone).reverse().map(renderMessage)}
  </section>`;
}

export function renderInboxPage(mailer: FakeMailer, smsSender: FakeSmsSender): string {
  const phones = [...groupBy(smsSender.messages.toReversed(), ({ to }) => to).keys()];
  return html`<!doctype html>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Evenkeel dev inbox</title>
    <style>
      body {
        max-width: 640px;
        margin: auto;
        padding: 16px;
        color-scheme: dark;
        background: #0d0f1a;
        color: white;
        font:
          16px/1.4 system-ui,
          sans-serif;
      }
      section {
        margin: 12px 0;
        padding: 1px 16px;
        border-radius: 16px;
        background: #1a1d2e;
      }
      section p {
        padding: 12px;
        border-radius: 12px;
        background: #222639;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      a {
        color: #e8c468;
      }
      input,
      button {
        padding: 8px;
        font: inherit;
      }
    </style>
    <h1>Dev inbox</h1>
    <p>
      Everything that the server has sent since it started, newest first.
      <a href="/inbox">Refresh</a>
    </p>
    <h2>Emails (${mailer.emails.length})</h2>
    ${mailer.emails.toReversed().map(
      ({ to, text }) =>
        html`<section>
          <h3>${to}</h3>
          ${renderMessage(text)}
        </section>`,
    )}
    <h2>Texts (${smsSender.messages.length})</h2>
    ${phones.map((phone) => renderConversation(phone, smsSender))}`.markup;
}
