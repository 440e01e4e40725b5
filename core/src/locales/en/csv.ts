export const csv = {
  columns: {
    date: 'Date',
    meal: 'Meal',
    dish: 'Dish',
    area: 'Area',
    name: 'Name',
    phone: 'Phone',
    address: 'Address',
  },
  meals: { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner' },
};
