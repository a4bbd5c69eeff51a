import {roundDistance} from '../../domain/geo/roundDistance';
import {getInstruction, type Instruction} from '../../domain/guidance/instruction';
import {APPROACH_PROMPT_DISTANCE_M} from '../../domain/guidance/prompts';
import type {ActiveSession, Departure, Prompt, RoutingSession, Turn} from '../../models/guidance';
import type {Place} from '../../models/place';
import type {Units} from '../../models/settings';
import {i18n} from './i18n';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `bearingDeg` is in [0, 360). */
export function formatDirection(bearingDeg: number): string {
  return i18n.t(`guidance.direction.${COMPASS_POINTS[Math.round(bearingDeg / 45) % 8]}`);
}

export function formatWalkingTime(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  return i18n.t(hours > 0 ? 'guidance.hoursAndMinutes' : 'guidance.minutes', {hours, minutes});
}

/** Spells the unit out, since a voice may read "m" as a letter. */
function formatSpokenDistance(distanceM: number, units: Units): string {
  const {value, unit} = roundDistance(distanceM, units);
  return i18n.t(`guidance.spokenDistance.${unit}`, {count: value});
}

function formatTurn({type, streetName}: Turn): string {
  const turn = i18n.t(`guidance.turn.${type}`);
  return streetName && type !== 'leavePath'
    ? i18n.t('guidance.turn.onto', {turn, street: streetName})
    : turn;
}

function formatDeparture({bearingDeg, streetName, isOffPath}: Departure): string {
  const direction = formatDirection(bearingDeg);
  return streetName
    ? i18n.t(`guidance.instruction.${isOffPath ? 'joinStreet' : 'headOnStreet'}`, {
        direction,
        street: streetName,
      })
    : i18n.t(`guidance.instruction.${isOffPath ? 'joinPath' : 'head'}`, {direction});
}

function formatInstruction(instruction: Instruction, {name}: Place): string {
  switch (instruction.type) {
    case 'joinPath':
      return formatDeparture(instruction.departure);
    case 'turn':
      return capitalize(formatTurn(instruction.turn));
    default:
      return i18n.t(`guidance.instruction.${instruction.type}`, {name});
  }
}

/** Has no distance, so it changes only from one instruction to the next. */
export function formatGuidanceStatus(session: RoutingSession | ActiveSession): string {
  if (session.state === 'routing') {
    return i18n.t(session.position ? 'guidance.routing' : 'location.searching');
  }
  return session.routeRequest
    ? i18n.t('guidance.rerouting')
    : formatInstruction(getInstruction(session.progress), session.place);
}

function formatTurnPrompt(prompt: Extract<Prompt, {type: 'turn'}>, units: Units): string {
  const turn = formatTurn(prompt.turn);
  if (prompt.followsTurn) {
    return i18n.t('guidance.prompt.turnAfterTurn', {turn});
  }
  return roundDistance(prompt.distanceM, units).isUpperBound
    ? capitalize(i18n.t('guidance.prompt.turnNow', {turn}))
    : i18n.t('guidance.prompt.turnAhead', {
        turn,
        distance: formatSpokenDistance(prompt.distanceM, units),
      });
}

function formatPrompt(prompt: Prompt, {name}: Place, units: Units): string {
  switch (prompt.type) {
    case 'departure':
      return i18n.t(`guidance.prompt.${prompt.isReroute ? 'reroute' : 'departure'}`, {
        name,
        distance: formatSpokenDistance(prompt.remainingM, units),
        instruction: formatDeparture(prompt.departure),
      });
    case 'turn':
      return prompt.turn.type === 'leavePath'
        ? `${formatTurnPrompt(prompt, units)} ${i18n.t('guidance.prompt.beyondPath', {name})}`
        : formatTurnPrompt(prompt, units);
    case 'approach':
      return i18n.t('guidance.prompt.approach', {
        name,
        distance: formatSpokenDistance(APPROACH_PROMPT_DISTANCE_M, units),
      });
    case 'failure':
      return i18n.t('guidance.prompt.failure', {
        reason: i18n.t(`guidance.failure.${prompt.failure}.title`),
      });
    default:
      return i18n.t(`guidance.prompt.${prompt.type}`, {name});
  }
}

export function formatAnnouncement(prompts: Prompt[], place: Place, units: Units): string {
  return prompts.map(prompt => formatPrompt(prompt, place, units)).join(' ');
}
