import { screen } from '@testing-library/react-native';
import { fetchSavedClass, fillClassForm, openCreateClass } from '../support/classForm';
import { createTestBooking, createTestStudent, createTestTeacher } from '../support/factories';
import { enterText, pickDateOrTime, pressButton, pressControl } from '../support/interactions';
import { dropNextResponse } from '../support/lostResponse';
import { openEnrollments } from '../support/navigation';
import { renderAppAs } from '../support/renderApp';
import { createTestSeries, fetchSeriesClasses } from '../support/seriesFactories';

describe('a weekly series', () => {
  it('explains an end date that is more than 26 weeks ahead', async () => {
    await openCreateClass(await createTestTeacher());
    await pressControl('radio', 'Weekly');

    await pickDateOrTime('End date', '2028-03-01');

    expect(await screen.findByText('Choose an end date within 26 weeks')).toBeOnTheScreen();
  });

  it('is not published without a weekday', async () => {
    await openCreateClass(await createTestTeacher());
    await fillClassForm();
    await pressControl('radio', 'Weekly');

    await pressButton('Wednesday');
    await pressButton('Publish series');

    expect(await screen.findByText('Choose at least one day')).toBeOnTheScreen();
  });

  it('keeps a removed first date removed when Publish is retried after a lost response', async () => {
    const teacher = await createTestTeacher();
    await openCreateClass(teacher);
    await fillClassForm();
    await pressControl('radio', 'Weekly');
    await pickDateOrTime('End date', '2027-06-16');
    await pressControl('checkbox', / 9 June/);
    dropNextResponse(/\/series$/);
    await pressButton('Publish series');
    await screen.findByText('We couldn’t save this');

    await pressButton('Publish series');

    await screen.findByText('Series published');
    expect((await fetchSavedClass(teacher, 'published')).startsAt).toBe('2027-06-16T17:00:00.000Z');
  });

  it('names the date that blocks an edit of the following classes', async () => {
    const series = await createTestSeries({ priceMinor: 1800 });
    await createTestBooking(series.classes[2]);
    await openEnrollments({ teacher: series.teacher, yogaClass: series.classes[0] });

    await pressButton('Edit class');
    await enterText('Price', '20');
    await pressButton('Save changes');
    await pressButton('This and following');

    expect(
      await screen.findByText(/26 Jun: This can’t change once someone has booked/),
    ).toBeOnTheScreen();
  });

  it('cancels a class and the following ones', async () => {
    const series = await createTestSeries();
    await openEnrollments({ teacher: series.teacher, yogaClass: series.classes[1] });

    await pressButton('Cancel class');
    await pressControl('radio', 'This and following');
    await enterText('Reason', 'The studio is closing.');
    await pressButton('Cancel 3 classes');

    await screen.findByText('You cancelled this class');
    expect(await fetchSeriesClasses(series)).toHaveLength(1);
  });

  it('is extended by the previewed dates that were not removed', async () => {
    const series = await createTestSeries();
    await openEnrollments({ teacher: series.teacher, yogaClass: series.classes[0] });

    await pressButton('Extend series');
    await pickDateOrTime('New end date', '2027-07-17');
    await pressControl('checkbox', /10 July/);
    await pressButton('Publish new dates');

    await screen.findByText('Series extended');
    expect((await fetchSeriesClasses(series)).slice(4)).toMatchObject([
      { startsAt: '2027-07-17T07:00:00.000Z' },
    ]);
  });

  it('opens another date from Class Detail', async () => {
    const { classes } = await createTestSeries({ endDate: '2027-07-17' });
    renderAppAs(await createTestStudent(), `classes/${classes[0].id}`);

    await pressButton('Show more dates');
    await pressButton(/17 July/);

    expect(await screen.findByText(/^Saturday,? 17 July$/)).toBeOnTheScreen();
  });

  it("counts a student's later classes in the one notification of a cancellation", async () => {
    const { teacher, classes } = await createTestSeries();
    const student = await createTestStudent();
    for (const yogaClass of classes) await createTestBooking(yogaClass, { student });
    await teacher.api.post(`/classes/${classes[1].id}/series/cancel`, { reason: 'Moving' });

    renderAppAs(student, 'notifications');

    expect(await screen.findByText(/on 19 Jun and 2 later classes you booked/)).toBeOnTheScreen();
  });
});
