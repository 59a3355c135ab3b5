import {addCalendarDays, toLocalDate} from '../../../src/domain/localDate';
import {buildActivityType} from '../activityTypes';
import {refuseRequest} from '../refuseRequest';
import type {Handlers} from '../types';

function getTomorrow() {
  return addCalendarDays(toLocalDate(new Date()), 1);
}

export const activityTypeHandlers: Handlers = {
  'GET /activity-types': (_, {sync}) => ({items: sync.activityTypes}),
  'POST /activity-types': ({body: {label, coins, maxPerDay = 1}}, {sync}) => {
    const activityType = buildActivityType(
      `custom_${sync.activityTypes.length}`,
      label,
      coins,
      {maxPerDay, isCustom: true, availableFrom: getTomorrow()},
    );
    sync.activityTypes.push(activityType);
    return activityType;
  },
  'PATCH /activity-types/{typeCode}': ({path, body}, {sync}) => {
    const activityType =
      sync.activityTypes.find(({code}) => code === path.typeCode) ??
      refuseRequest(404, 'not_found');
    activityType.label = body.label ?? activityType.label;
    activityType.retiredFrom = body.isRetired ? getTomorrow() : null;
    if (body.coins) {
      activityType.coinValues.push({
        effectiveFrom: getTomorrow(),
        coins: body.coins,
      });
    }
    return activityType;
  },
};
