import { useSelector } from 'react-redux';
import { selectServices } from '../Redux/selectors';
import { getCostGroups } from '../Utils/costShares';
import { listRenewals } from '../Utils/renewal';
import { useMonthlyTotals } from './useMonthlyTotals';
import { useToday } from './useToday';

/** Every plan's next charge, soonest first and hidden cards included, with the cost split. */
export function useRenewals() {
  const services = useSelector(selectServices);
  const today = useToday();
  const { totals, conversion } = useMonthlyTotals();

  const renewals = listRenewals(services, today);

  return {
    renewals,
    costGroups: getCostGroups(renewals, totals, conversion),
    outdatedRatesDate: conversion?.outdatedRatesDate,
  };
}
