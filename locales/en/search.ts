export default {
  title: 'Search',
  field: 'Title or memo',
  idle: 'Find any schedule, past or coming, by part of its title or memo.',
  nothing: 'No schedule matches. Try fewer or shorter words.',
  partial: 'Not all of your schedules have loaded yet.',
  coming: { title: 'From today', more: 'Show more from today' },
  past: { title: 'Past', more: 'Show more from the past' },
  more: 'Show more',
  done: 'Done',
};
