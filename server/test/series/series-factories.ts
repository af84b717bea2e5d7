import { createTestDraft } from '../support/class-factories.js';
import { createTestTeacher } from '../support/user-factories.js';

/** With the default draft: Saturdays 12, 19 and 26 June and 3 July 2027, at 08:00 in Lisbon. */
export const SATURDAY_SERIES = { weekdays: [6], intervalWeeks: 1, endDate: '2027-07-03' };

export async function fetchSeriesClasses(user, seriesId: string) {
  const response = await user.api.get(`/series/${seriesId}/classes?limit=50`).expect(200);
  return response.body.items;
}

export async function fetchSeriesValues(user, seriesId: string, fieldName: string) {
  return (await fetchSeriesClasses(user, seriesId)).map((yogaClass) => yogaClass[fieldName]);
}

export function postSeries(teacher, draft, seriesFields = {}) {
  return teacher.api
    .post(`/classes/${draft.id}/series`)
    .send({ ...SATURDAY_SERIES, ...seriesFields });
}

export async function createTestSeries(classFields = {}, seriesFields = {}) {
  const teacher = await createTestTeacher();
  const draft = await createTestDraft(teacher, classFields);
  const { seriesId } = (await postSeries(teacher, draft, seriesFields).expect(201)).body;
  return { teacher, seriesId, classes: await fetchSeriesClasses(teacher, seriesId) };
}

export function patchFollowingClasses(teacher, yogaClass, changes) {
  return teacher.api.patch(`/classes/${yogaClass.id}/series`).send(changes);
}

export function cancelFollowingClasses(teacher, yogaClass) {
  return teacher.api
    .post(`/classes/${yogaClass.id}/series/cancel`)
    .send({ reason: 'Studio closed' });
}
