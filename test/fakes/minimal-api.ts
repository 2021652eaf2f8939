import { ApiError, type AttendanceApi } from '../../src/services/api';

/** Reduces `api` to the four required calls, with none of the contract's optional additions. */
export function removeOptionalAdditions(api: AttendanceApi): AttendanceApi {
  return {
    ping: async () => ({ serverTime: (await api.ping()).serverTime }),
    async sendAttendance(request, face) {
      const { guestId, isNewGuest, isDuplicate, ...reply } = await api.sendAttendance(
        request,
        face,
      );
      return { ...reply, matchedPersonId: guestId ?? reply.matchedPersonId };
    },
    updateGuest: (guestId, request) => api.updateGuest(guestId, request),
    sendReport: request => api.sendReport(request),
    matchFace: () => Promise.reject(new ApiError(404, 'Not found')),
  };
}
