import type { scheduleCalls } from '../../../data/teams/schedule/calls';
import type { Area } from '../../core/area';
import { answerEvent, saveAnswerNote } from './answers';
import { markAttendance } from './attendance';
import { createEvent } from './createEvent';
import { addDuty, claimDuty, releaseDuty, removeDuty } from './duties';
import { nudgeUnanswered, sendEventReminders } from './reminders';
import { cancelEvent, deleteEvent, recordResult, restoreEvent, updateEvent } from './reviseEvent';
import { leaveSeat, offerRide, takeSeat, withdrawRide } from './rides';

export const scheduleArea = {
  handlers: {
    createEvent,
    updateEvent,
    cancelEvent,
    restoreEvent,
    deleteEvent,
    recordResult,
    answerEvent,
    saveAnswerNote,
    nudgeUnanswered,
    markAttendance,
    offerRide,
    withdrawRide,
    takeSeat,
    leaveSeat,
    addDuty,
    removeDuty,
    claimDuty,
    releaseDuty,
  },
  triggers: {},
  jobs: { sendEventReminders },
} satisfies Area<typeof scheduleCalls>;
