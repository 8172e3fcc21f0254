import { selectMemberId } from './sessionSlice';
import { api, getCacheKey } from '../services/api';
import {
  getSeminar,
  getSeminarRegistrations,
  getSeminars,
  REGISTRATIONS_CACHE_POLICY,
} from '../services/seminarService';
import { mergeRegistration } from '../utils/seminarLists';

const REGISTRATIONS_CACHE_KEY = getCacheKey(getSeminarRegistrations);

/** Resolves to the registrations that the phone holds, or undefined if it has none or cannot read them. */
export const readRegistrations =
  () =>
  async (_dispatch, getState, { responseCache }) =>
    getSeminarRegistrations.select()(getState()).data ??
    (await responseCache.read(REGISTRATIONS_CACHE_KEY))?.data;

/** Applies the fields of `seminar` to the registrations in memory and in storage, without a request. */
export const updateRegistrations =
  (seminar) =>
  async (dispatch, getState, { responseCache }) => {
    const memberId = selectMemberId(getState());
    const applyChange = (registrations) => mergeRegistration(registrations, seminar);
    dispatch(api.util.updateQueryData(getSeminarRegistrations.name, undefined, applyChange));

    const storedResponse = await responseCache.read(REGISTRATIONS_CACHE_KEY);
    if (!storedResponse || selectMemberId(getState()) !== memberId) return;
    const response = { ...storedResponse, data: applyChange(storedResponse.data) };
    dispatch(api.util.updateQueryData('getStoredResponse', REGISTRATIONS_CACHE_KEY, () => response));
    await responseCache.write(REGISTRATIONS_CACHE_KEY, response, REGISTRATIONS_CACHE_POLICY);
  };

/** Shows the result of a change on every screen before the refetches that it causes have returned. */
export const storeChangedSeminar = (seminar) => (dispatch) => {
  const replaceSeminar = (seminars) => seminars.map((item) => (item.id === seminar.id ? seminar : item));
  dispatch(api.util.updateQueryData(getSeminars.name, undefined, replaceSeminar));
  dispatch(api.util.updateQueryData(getSeminar.name, seminar.id, () => seminar));
  return dispatch(updateRegistrations(seminar));
};
