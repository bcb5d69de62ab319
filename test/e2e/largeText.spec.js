const { test, expect } = require('../support/e2e');
const {
  clickButton,
  getText,
  goBack,
  openTab,
} = require('../support/e2e/controls');
const { openStudy } = require('../support/e2e/coordinatorPages');
const {
  LARGE_TEXT_DISPLAY,
  setDisplay,
  waitForStableDom,
} = require('../support/states/appearance');

const CONTROL_SELECTOR =
  '[role=button], [role=tab], [role=switch], [role=checkbox], [role=radio], input, textarea';

/** Returns the controls that overflow sideways, or that no vertical scrolling uncovers. */
const listUnreachableControls = async page => {
  await waitForStableDom(page);
  return page.evaluate(selector => {
    const isReachable = control => {
      control.scrollIntoView({ block: 'center' });
      const { left, right, top, bottom } = control.getBoundingClientRect();
      const target = document.elementFromPoint(
        (left + right) / 2,
        (top + bottom) / 2,
      );
      return (
        left >= 0 && right <= window.innerWidth && control.contains(target)
      );
    };
    return [...document.querySelectorAll(selector)]
      .filter(
        control =>
          control.checkVisibility() &&
          !control.closest('[aria-hidden=true], [aria-disabled=true]'),
      )
      .filter(control => !isReachable(control))
      .map(control => control.ariaLabel ?? control.textContent);
  }, CONTROL_SELECTOR);
};

const expectReachableControls = async (page, text) => {
  await expect(getText(page, text).first()).toBeVisible();
  expect(await listUnreachableControls(page), text).toEqual([]);
};

test("a participant's actions are reachable with doubled text at 320 dp", async ({
  factories,
  openPhone,
}) => {
  const { participant } = await factories.createStudyWithParticipant();
  await factories.createVisit(participant, {
    instructions: [{ text: 'Fast for 8 hours.', remindOffsetMin: 480 }],
  });
  const page = await openPhone({ user: participant });
  await setDisplay(page, LARGE_TEXT_DISPLAY);
  await expectReachableControls(page, 'Next visit');

  await clickButton(page, /Next visit/);
  await expectReachableControls(page, 'How to prepare');
  await goBack(page);

  await clickButton(page, 'Settings');
  await expectReachableControls(page, 'Sign out');
  await goBack(page);

  await openTab(page, 'Notifications');
  await expectReachableControls(page, 'Mark all read');

  await openTab(page, 'Diary');
  await expectReachableControls(page, 'No entries yet');
  await clickButton(page, 'New entry');
  await expectReachableControls(page, 'Save');
});

test("a coordinator's actions are reachable with doubled text at 320 dp", async ({
  factories,
  openPhone,
}) => {
  const { coordinator, participant } =
    await factories.createStudyWithParticipant();
  await factories.createVisit(participant);
  const page = await openPhone({ user: coordinator });
  await setDisplay(page, LARGE_TEXT_DISPLAY);
  await openStudy(page);
  await expectReachableControls(page, 'Coming up');

  await clickButton(page, 'New visit');
  await expectReachableControls(page, 'Location');
  await goBack(page);

  await openTab(page, 'Participants');
  await expectReachableControls(page, 'Invited');
  await clickButton(page, 'Add participant');
  await expectReachableControls(page, 'Create code');
});
