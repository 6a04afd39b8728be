import {
  CALL_911_REASONS,
  FIRST_AID_CREDIT,
  FIRST_AID_STEPS,
  FIRST_AID_WARNINGS,
} from '@evenkeel/domain/firstAid';
import { formatCount, formatTime } from '@evenkeel/domain/format';
import { buildMapUrl, formatCoordinates, getHelpExpiryTime } from '@evenkeel/domain/helpRequests';
import { html, type Html } from '@evenkeel/domain/html';
import { formatPhoneNumber } from '@evenkeel/domain/phoneNumbers';
import { formatTimeZone } from '@evenkeel/domain/regions';
import { getElapsedMs, MINUTE_MS, type Timestamp } from '@evenkeel/domain/time';
import type { SharedRequest } from './locationLinks';
import type { HelpRequestRow } from './queries';

const FEET_PER_METER = 3.281;

function renderListItems(items: string[]): Html[] {
  return items.map((item) => html`<li>${item}</li>`);
}

/** The title is the same for every request, because messaging apps show it in a link preview. */
function renderPage(content: Html, isWaiting = false): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        ${isWaiting && html`<meta http-equiv="refresh" content="15" />`}
        <title>Evenkeel help request</title>
        <style>
          body {
            max-width: 480px;
            margin: auto;
            padding: 16px;
            background: #0d0f1a;
            color: white;
            font:
              17px/1.45 system-ui,
              sans-serif;
            overflow-wrap: anywhere;
          }
          h1 {
            margin-bottom: 0;
            font-size: 28px;
            line-height: 1.2;
          }
          h2 {
            margin-bottom: 0;
            font-size: 18px;
          }
          p {
            margin: 8px 0 16px;
            color: #b8b8b8;
          }
          section {
            margin: 12px 0;
            padding: 1px 16px;
            border-radius: 16px;
            background: #1a1d2e;
          }
          li {
            margin: 8px 0 8px -16px;
          }
          a {
            display: block;
            margin: 12px 0 16px;
            padding: 14px;
            border: 1px solid;
            border-radius: 12px;
            background: #d4a843;
            color: #0d0f1a;
            font-weight: 600;
            text-align: center;
            text-decoration: none;
          }
          a.emergency {
            background: none;
            color: #ff9c9c;
          }
        </style>
      </head>
      <body>
        <main>
          ${content}
          <section>
            <h2>Call 911 if</h2>
            <ul>
              ${renderListItems(CALL_911_REASONS)}
            </ul>
            <a class="emergency" href="tel:911">Call 911</a>
          </section>
          <section>
            <h2>Seizure first aid</h2>
            <ol>
              ${renderListItems(FIRST_AID_STEPS)}
            </ol>
            <ul>
              ${renderListItems(FIRST_AID_WARNINGS)}
            </ul>
            <p>${FIRST_AID_CREDIT}</p>
          </section>
          <p>Evenkeel does not contact emergency services.</p>
        </main>
      </body>
    </html>`.markup;
}

function renderPosition(
  { lat, lng, accuracyM, locatedAt }: HelpRequestRow,
  now: Timestamp,
  isAndroid: boolean,
): Html {
  if (lat === null || lng === null || locatedAt === null) {
    return html`<p>Waiting for a position from their phone. This page reloads by itself.</p>`;
  }
  const coordinates = formatCoordinates({ lat, lng });
  const ageMinutes = Math.floor(getElapsedMs(locatedAt, now) / MINUTE_MS);
  const ageText = ageMinutes < 1 ? 'less than a minute' : formatCount(ageMinutes, 'minute');
  const accuracyText =
    accuracyM === null
      ? 'Accuracy unknown'
      : `Accurate to about ${formatCount(Math.round(accuracyM * FEET_PER_METER), 'foot', 'feet')}`;
  return html`<p>${coordinates}<br />${accuracyText}. Measured ${ageText} ago.</p>
    <a href="${isAndroid ? `geo:0,0?q=${coordinates}` : buildMapUrl({ lat, lng })}"
      >Open in Maps</a
    >`;
}

export function renderLocationPage(
  { owner, request }: SharedRequest,
  now: Timestamp,
  userAgent = '',
): string {
  const { displayName, phone, timeZone } = owner;
  const content = html`<h1>${displayName} needs help</h1>
    <p>
      Asked at ${formatTime(request.sentAt, timeZone)} ${formatTimeZone(timeZone)}. This link works
      until ${formatTime(getHelpExpiryTime(request.sentAt), timeZone)}.
    </p>
    <a href="tel:${phone}">Call ${formatPhoneNumber(phone)}</a>
    <section>
      <h2>Location</h2>
      ${renderPosition(request, now, userAgent.includes('Android'))}
    </section>`;
  return renderPage(content, request.lat === null);
}

export function renderExpiredPage(): string {
  return renderPage(
    html`<h1>This link is no longer active</h1>
      <p>
        The request has ended or is more than 2 hours old. If you are worried, call the person who
        sent it.
      </p>`,
  );
}
