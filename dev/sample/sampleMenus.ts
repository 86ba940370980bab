export type SampleFood = [emoji: string, name: string, portionG: number, carbsPer100G: number];

interface SampleSlot {
  minuteOfDay: number;
  menus: SampleFood[][];
}

/** The meals of a sample day. Each day takes the next menu of each slot. */
export const SAMPLE_SLOTS: SampleSlot[] = [
  {
    minuteOfDay: 7 * 60 + 40,
    menus: [
      [
        ['🥣', 'Porridge', 240, 15],
        ['🍌', 'Banana', 60, 20],
      ],
      [
        ['🍞', 'Wholemeal toast', 70, 42],
        ['🍳', 'Scrambled eggs', 120, 1],
        ['🍊', 'Orange juice', 150, 10],
      ],
      [
        ['🥣', 'Granola', 50, 60],
        ['🥛', 'Greek yoghurt', 150, 4],
        ['🫐', 'Blueberries', 75, 12],
      ],
    ],
  },
  {
    minuteOfDay: 12 * 60 + 25,
    menus: [
      [
        ['🍝', 'Pasta, cooked', 200, 30],
        ['🍅', 'Tomato sauce', 100, 8],
      ],
      [['🥪', 'Cheese sandwich', 140, 30]],
      [
        ['🍣', 'Salmon sushi', 220, 25],
        ['🫛', 'Edamame', 80, 5],
      ],
      [
        ['🥖', 'Baguette', 60, 50],
        ['🍲', 'Lentil soup', 300, 9],
      ],
    ],
  },
  {
    minuteOfDay: 15 * 60 + 55,
    menus: [
      [['🍎', 'Apple', 175, 12]],
      [
        ['🍪', 'Oat biscuits', 25, 64],
        ['☕', 'Latte', 240, 5],
      ],
    ],
  },
  {
    minuteOfDay: 19 * 60 + 5,
    menus: [
      [
        ['🍕', 'Pizza', 240, 30],
        ['🥗', 'Green salad', 100, 2],
      ],
      [
        ['🍚', 'Rice, cooked', 200, 28],
        ['🍛', 'Chicken curry', 300, 6],
      ],
      [
        ['🥔', 'New potatoes', 240, 15],
        ['🐟', 'Salmon', 130, 0],
        ['🥦', 'Broccoli', 100, 4],
      ],
      [['🌮', 'Bean tacos', 260, 25]],
      [['🍜', 'Noodle stir-fry', 350, 18]],
    ],
  },
  {
    minuteOfDay: 21 * 60 + 30,
    menus: [[['🍫', 'Dark chocolate', 20, 35]], [['🍓', 'Strawberries', 150, 6]]],
  },
];
