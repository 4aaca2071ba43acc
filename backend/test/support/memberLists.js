export const HEADER =
    'Name,Email,Phone,Date of birth,Member number,Plan,Membership start,Membership end,Credits,Credits expire';

export const createList = (...rows) => [HEADER, ...rows, ''].join('\n');

// The end dates are far enough ahead for tests that run on the system clock.
export const MEMBER_LIST = createList(
    'Zoë Marín,zoe@example.com,07700 900201,1985-07-23,0071,Annual,2020-02-01,2070-01-31,6,2069-11-30',
    'Raj Patel,raj@example.com,+44 7700 900202,1961-05-09,0072,,,,,',
    '"Park, Ji-ho",,07700 900203,,,,,,,',
);
