import {
  Book,
  BookSaved,
  Brush,
  Flag,
  Microphone2,
  Monitor,
  PenTool,
  Translate,
  Weight,
} from './icons';

export const clubs = [
  {id: 1, symbol: 'ARTS', color: '#ffacbf', icon: Brush},
  {id: 2, symbol: 'TECH', color: '#91daff', icon: Monitor},
  {id: 3, symbol: 'ORAT', color: '#ffb577', icon: Microphone2},
  {id: 4, symbol: 'KITB', color: '#c9e483', icon: Book},
  {id: 5, symbol: 'HIFZ', color: '#79dba3', icon: BookSaved},
  {id: 6, symbol: 'LANG', color: '#c0c0f7', icon: Translate},
  {id: 7, symbol: 'QLAM', color: '#cbb1db', icon: PenTool},
  {id: 8, symbol: 'SPRT', color: '#5defc6', icon: Weight},
  {id: 9, symbol: 'KHDM', color: '#fee2a3', icon: Flag},
] as const;

export type Club = (typeof clubs)[number];

export function getClub(clubId: number): Club {
  const club = clubs.find(candidate => candidate.id === clubId);
  if (!club) {
    throw new RangeError(`clubId must be 1 to ${clubs.length}, got ${clubId}`);
  }
  return club;
}
