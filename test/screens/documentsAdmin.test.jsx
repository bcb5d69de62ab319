import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { MAX_FILE_BYTES } from '../../src/utils/documents';
import {
  chooseMenuAction,
  pressButton,
  pressControl,
  selectOption,
} from '../support/app/controls';
import { renderApp } from '../support/app/renderApp';
import { createEnrolledParticipant } from '../support/app/scenarios';
import { createPdf, listSavedFiles } from '../support/data/documents';

const PDF_FILE = new File([createPdf('Wording')], 'Study_leaflet.pdf');

const openDocumentsAdmin = async (scenario = createEnrolledParticipant()) => {
  const { api, coordinator, study } = scenario;
  const { platform } = await renderApp({ api, user: coordinator });
  await pressButton(new RegExp(study.name));
  await pressControl('tab', 'Documents');
  return { ...scenario, platform };
};

const chooseFile = async ({ documentPicker }, file) => {
  documentPicker.setNextFile(file);
  await pressButton(/^Choose a file/);
  await screen.findByText(file.name);
};

/** Leaves only the audience to be chosen. */
const fillUploadForm = async (file = PDF_FILE) => {
  const app = await openDocumentsAdmin();
  await pressButton('Upload document');
  await chooseFile(app.platform, file);
  await selectOption('Category', 'information_sheet');
  return app;
};

const chooseMaria = async () => {
  await pressControl('radio', 'One participant');
  await pressButton(/^Participant, /);
  await pressButton(/^Maria Lopez/);
};

const pressUpload = async () =>
  userEvent.press(
    await screen.findByRole('button', {
      name: 'Upload and notify',
      disabled: false,
      busy: false,
    }),
  );

const uploadForWholeStudy = async () => {
  await pressControl('radio', 'Whole study');
  await pressUpload();
};

const openDocument = async () => {
  const scenario = createEnrolledParticipant();
  const { id } = scenario.api.addDocument();
  const app = await openDocumentsAdmin(scenario);
  await pressButton(/^Informed consent form, /);
  return { ...app, id };
};

test("search finds a participant's documents by name", async () => {
  const scenario = createEnrolledParticipant();
  scenario.api.addDocument();
  scenario.api.addDocument({
    title: 'Letter',
    enrolmentId: scenario.enrolment.id,
  });
  await openDocumentsAdmin(scenario);

  await userEvent.paste(await screen.findByLabelText(/^Search by/), 'LÓPEZ');

  await waitFor(() =>
    expect(screen.queryByText('Informed consent form')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('Letter')).toBeOnTheScreen();
});

describe('upload', () => {
  test('lists the document under the title suggested by its file name', async () => {
    await fillUploadForm();

    await uploadForWholeStudy();

    expect(
      await screen.findByRole('button', {
        name: 'Study leaflet, Information sheet · 1 KB, Whole study, Opened by 0 of 1',
      }),
    ).toBeOnTheScreen();
  });

  test('the audience has no default', async () => {
    const { api } = await fillUploadForm();

    await pressUpload();

    await screen.findByText('Choose who can see it.');
    expect(api.store.documents).toEqual([]);
  });

  test('"One participant" without a choice never reaches the whole study', async () => {
    const { api } = await fillUploadForm();
    await pressControl('radio', 'One participant');

    await pressUpload();

    await screen.findByText('Choose a participant.');
    expect(api.store.documents).toEqual([]);
  });

  test('addresses the chosen participant', async () => {
    const { api, enrolment } = await fillUploadForm();
    await chooseMaria();

    await pressUpload();

    await screen.findByText('Document uploaded');
    expect(api.store.documents).toMatchObject([{ enrolmentId: enrolment.id }]);
  });

  test('changing back to the whole study drops the participant', async () => {
    const { api } = await fillUploadForm();
    await pressControl('radio', 'One participant');
    await pressUpload();
    await screen.findByText('Choose a participant.');

    await uploadForWholeStudy();

    await screen.findByText('Document uploaded');
    expect(api.store.documents).toMatchObject([{ enrolmentId: null }]);
  });

  test('an oversized file is refused when it is picked', async () => {
    const file = new File(['%PDF'], 'scan.pdf');
    Object.defineProperty(file, 'size', { value: MAX_FILE_BYTES + 1 });

    await fillUploadForm(file);

    expect(screen.getByText(/larger than 25 MB/)).toBeOnTheScreen();
  });

  test('a refused type is named beside the file', async () => {
    await fillUploadForm(new File(['plain text'], 'notes.pdf'));

    await uploadForWholeStudy();

    expect(await screen.findByText(/not a PDF, PNG or JPEG/)).toBeOnTheScreen();
  });

  test('a retry after a lost response adds one document, with later edits', async () => {
    const { api } = await fillUploadForm();
    api.failNext('POST /documents', { isResponseLost: true });
    await uploadForWholeStudy();
    await screen.findByText(/We could not reach Trialside/);

    await userEvent.paste(screen.getByLabelText('Title'), 'Leaflet');
    await pressUpload();

    await screen.findByText('Document uploaded');
    expect(api.store.documents).toMatchObject([{ title: 'Leaflet' }]);
  });

  test('a retry with another audience says that the first attempt arrived', async () => {
    const { api } = await fillUploadForm();
    api.failNext('POST /documents', { isResponseLost: true });
    await uploadForWholeStudy();
    await screen.findByText(/We could not reach Trialside/);

    await chooseMaria();
    await pressUpload();

    expect(await screen.findByText(/earlier try did reach/)).toBeOnTheScreen();
  });

  test('cancelling keeps the form', async () => {
    const { api } = await fillUploadForm();
    const releaseUpload = api.hold('POST /documents');
    await uploadForWholeStudy();

    await pressButton('Cancel upload');
    releaseUpload();

    await screen.findByRole('button', { name: 'Upload and notify' });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Study leaflet');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the temporary copy is removed afterwards', async () => {
    const { files } = (await fillUploadForm()).platform;

    await uploadForWholeStudy();

    await waitFor(async () =>
      expect(await files.list(files.exportsDirectory)).toEqual([]),
    );
  });

  test('a file that cannot be read is reported', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { platform } = await openDocumentsAdmin();
    await pressButton('Upload document');
    platform.documentPicker.failNextPick();

    await pressButton(/^Choose a file/);

    expect(await screen.findByText(/could not read that/)).toBeOnTheScreen();
  });
});

describe('a document', () => {
  test('a new version is listed above the earlier one', async () => {
    const { platform } = await openDocument();
    await pressButton('Upload new version');
    await chooseFile(platform, PDF_FILE);

    await pressUpload();

    await screen.findByText('Version 2');
    expect(
      screen.getAllByText(/^Version \d$/).map(row => row.props.children),
    ).toEqual(['Version 2', 'Version 1']);
  });

  test('a preview leaves no file on the phone', async () => {
    const { platform, coordinator } = await openDocument();
    await pressButton(/^Preview, /);
    await screen.findByText('Page 1 of 1');

    await pressButton('Back');

    await waitFor(async () =>
      expect(await listSavedFiles(platform, coordinator.id)).toEqual([]),
    );
  });

  test('the audience shows an opening as it happens', async () => {
    const { api, user, id } = await openDocument();
    await pressButton(/^Opened by 0 of 1/);
    await screen.findByText('Not opened yet');

    api.actAs(user).post(`/documents/${id}/opened`, { version: 1 });

    expect(await screen.findByText('Opened')).toBeOnTheScreen();
  });

  test('its title can be corrected', async () => {
    await openDocument();
    await chooseMenuAction('Edit details');
    await userEvent.paste(await screen.findByLabelText('Title'), 'Consent B');

    await pressButton('Save');

    expect(await screen.findByText('Consent B')).toBeOnTheScreen();
  });

  test('removal asks first and returns to the list', async () => {
    const { api } = await openDocument();
    await chooseMenuAction('Remove document');
    await screen.findByText('Remove this document?');
    expect(api.store.documents).toHaveLength(1);

    await pressButton('Remove');

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });
});
