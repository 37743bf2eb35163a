import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PersonFormSheet } from '@/components/people/PersonFormSheet';
import { PropertyFormSheet } from '@/components/properties/PropertyFormSheet';
import { TaskFormSheet } from '@/components/tasks/TaskFormSheet';
import { openSheet } from '@/hooks/sheetStore';
import { DEFAULT_NOW } from '@/testing/clock';
import { buildPerson, buildProperty, buildTask } from '@/testing/factories';
import { fillField } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import { editAsColleague } from '@/testing/sync';

const mockOnListRender = jest.fn();

jest.mock('@shopify/flash-list', () => {
  const { Profiler } = jest.requireActual('react');
  const flashList = jest.requireActual('@shopify/flash-list');
  return {
    ...flashList,
    FlashList: (props) => (
      <Profiler id="list" onRender={mockOnListRender}>
        <flashList.FlashList {...props} />
      </Profiler>
    ),
  };
});

const person = buildPerson();
const task = buildTask({ due_at: DEFAULT_NOW });
const tables = { people: [person], properties: [buildProperty()], tasks: [task] };

async function renderList(path: string, rowText: string | RegExp) {
  const device = await renderApp(path, { tables });
  await screen.findByText(rowText);
  await device.runSync();
  return device;
}

/** Types synchronously, so that no timer or query can add a render of its own. */
function countListRendersWhileTyping(label: string): number {
  mockOnListRender.mockClear();
  fireEvent.changeText(screen.getByLabelText(label), 'A');
  fireEvent.changeText(screen.getByLabelText(label), 'Al');
  return mockOnListRender.mock.calls.length;
}

describe('typing', () => {
  it.each([
    ['/people', 'Ann Reed', 'Name, phone, e-mail or postcode'],
    ['/properties', '14 Alder Crescent', 'Address or postcode'],
  ])('in the search box of %s does not render its list', async (path, rowText, label) => {
    await renderList(path, rowText);

    expect(countListRendersWhileTyping(label)).toBe(0);
    expect(screen.getByLabelText(label)).toHaveDisplayValue('Al');
  });

  it.each([
    ['/people', 'Ann Reed', PersonFormSheet, 'First name'],
    ['/properties', '14 Alder Crescent', PropertyFormSheet, 'Address'],
    ['/tasks', 'Collect keys', TaskFormSheet, 'Title'],
  ])('in a form over %s does not render its list', async (path, rowText, Form, label) => {
    await renderList(path, rowText);
    openSheet(<Form />);
    await screen.findByLabelText(label);

    expect(countListRendersWhileTyping(label)).toBe(0);
    expect(await screen.findByLabelText(label)).toHaveDisplayValue('Al');
  });

  it('in global search does not render its results', async () => {
    await renderApp('/search', { tables });
    await fillField('Search everything', 'Ann');
    await screen.findByText('Ann Reed');
    // A render would give the row a new props object.
    const rowProps = screen.getByText('Ann Reed').props;

    fireEvent.changeText(screen.getByLabelText('Search everything'), 'Ann R');

    expect(screen.getByText('Ann Reed').props).toBe(rowProps);
    expect(screen.getByLabelText('Search everything')).toHaveDisplayValue('Ann R');
  });

  it('in a search box renders the list after a pause', async () => {
    await renderList('/people', 'Ann Reed');
    mockOnListRender.mockClear();

    await fillField('Name, phone, e-mail or postcode', 'Ann');

    await waitFor(() => expect(mockOnListRender).toHaveBeenCalled());
  });
});

describe("a colleague's change", () => {
  async function renderPeopleAndCaptureSql() {
    const { server, dependencies } = await renderList('/people', 'Ann Reed');
    const { mock } = jest.spyOn(dependencies.connection, 'executeStatement');
    return { server, getExecutedSql: () => mock.calls.map(([statement]) => statement).join() };
  }

  it('to a task updates the Tasks badge without reading people', async () => {
    const { server, getExecutedSql } = await renderPeopleAndCaptureSql();

    editAsColleague(server, 'tasks', task.id, { due_at: '2027-01-11T09:00:00Z' });

    expect(await screen.findByLabelText('Tasks, 1 overdue')).toBeOnTheScreen();
    expect(getExecutedSql()).toContain('from "tasks"');
    expect(getExecutedSql()).not.toMatch(/from "(people|members)"/);
  });

  it('to a person updates the People list without reading tasks', async () => {
    const { server, getExecutedSql } = await renderPeopleAndCaptureSql();

    editAsColleague(server, 'people', person.id, { last_name: 'Reid' });

    expect(await screen.findByText('Ann Reid')).toBeOnTheScreen();
    expect(getExecutedSql()).toContain('from "people"');
    expect(getExecutedSql()).not.toMatch(/from "(tasks|members)"/);
  });
});
