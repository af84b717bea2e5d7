import { createTestDraft, createTestTeacher } from './factories';

export async function fetchSeriesClasses({ teacher, seriesId }) {
  return (await teacher.api.get(`/series/${seriesId}/classes`)).items;
}

/** Publishes a class on each Saturday from 12 June to `endDate`. */
export async function createTestSeries({ endDate = '2027-07-03', ...classFields } = {}) {
  const teacher = await createTestTeacher();
  const draft = await createTestDraft(teacher, classFields);
  const { seriesId } = await teacher.api.post(`/classes/${draft.id}/series`, {
    weekdays: [6],
    intervalWeeks: 1,
    endDate,
  });
  return { teacher, seriesId, classes: await fetchSeriesClasses({ teacher, seriesId }) };
}
