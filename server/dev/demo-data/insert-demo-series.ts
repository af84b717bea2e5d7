import { getClassDate } from '../../src/classes/wall-time.js';
import { createRecurrence } from '../../src/series/recurrence.js';
import { addClassesToSeries, insertSeries } from '../../src/series/series-repository.js';
import type { InsertedClass } from './insert-demo-class.js';
import type { DemoContext } from './insert-demo-users.js';

/** Joins the dates of one DemoClass into a weekly series, if there are several. */
export async function insertDemoSeries(
  { transaction }: DemoContext,
  insertedClasses: InsertedClass[],
): Promise<void> {
  const classes = insertedClasses.map(({ yogaClass }) => yogaClass);
  const [firstClass, ...laterClasses] = classes;
  const lastClass = laterClasses.at(-1);
  if (!firstClass || !lastClass) return;

  const recurrence = createRecurrence(firstClass, {
    weekdays: classes.map((yogaClass) => getClassDate(yogaClass).dayOfWeek),
    intervalWeeks: 1,
    endDate: getClassDate(lastClass).toString(),
  });
  const seriesId = await insertSeries(transaction, firstClass.teacherId, recurrence);
  await addClassesToSeries(transaction, seriesId, classes);
}
