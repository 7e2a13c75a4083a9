"""Collects a mixed-integer program row by row, and passes it to HiGHS in one call."""

from collections.abc import Mapping
from dataclasses import dataclass
from math import inf

import highspy

SOLVER_OPTIONS: dict[str, bool | int | float | str] = {
    "output_flag": False,
    "threads": 1,
    "mip_rel_gap": 0.0,
    # The relaxation is tight, so these searches take more time than they save.
    "mip_detect_symmetry": False,
    "mip_heuristic_run_feasibility_jump": False,
    "mip_heuristic_run_rens": False,
    "mip_heuristic_run_rins": False,
    "mip_heuristic_run_root_reduced_cost": False,
}


@dataclass(frozen=True)
class ProgramResult:
    # By column index. Empty if no solution was found in time.
    values: list[float]
    lower_bound: float
    is_optimal: bool


class IntegerProgram:
    """Every variable is at least 0. Adding one returns its column index."""

    def __init__(self) -> None:
        self.costs: list[float] = []
        self.column_uppers: list[float] = []
        self.column_types: list[highspy.HighsVarType] = []
        self.row_lowers: list[float] = []
        self.row_uppers: list[float] = []
        self.row_starts = [0]
        self.term_columns: list[int] = []
        self.term_coefficients: list[float] = []

    def add_binary(self, cost: float) -> int:
        return self.add_column(cost, 1, highspy.HighsVarType.kInteger)

    def add_continuous(self, cost: float, upper: float) -> int:
        return self.add_column(cost, upper, highspy.HighsVarType.kContinuous)

    def add_column(self, cost: float, upper: float, column_type: highspy.HighsVarType) -> int:
        self.costs.append(cost)
        self.column_uppers.append(upper)
        self.column_types.append(column_type)
        return len(self.costs) - 1

    def add_row(self, terms: Mapping[int, float], lower: float = -inf, upper: float = inf) -> None:
        """`terms` maps column indexes to coefficients."""
        self.row_lowers.append(lower)
        self.row_uppers.append(upper)
        self.term_columns.extend(terms.keys())
        self.term_coefficients.extend(terms.values())
        self.row_starts.append(len(self.term_columns))

    def minimize(self, time_limit_seconds: float) -> ProgramResult:
        solver = highspy.Highs()
        for name, value in (SOLVER_OPTIONS | {"time_limit": float(time_limit_seconds)}).items():
            solver.setOptionValue(name, value)
        solver.passModel(self.build_model())
        # HiGHS releases the GIL while it runs.
        solver.run()
        info = solver.getInfo()
        is_feasible = info.primal_solution_status == highspy.kSolutionStatusFeasible
        return ProgramResult(
            values=list(solver.getSolution().col_value) if is_feasible else [],
            lower_bound=info.mip_dual_bound,
            is_optimal=solver.getModelStatus() == highspy.HighsModelStatus.kOptimal,
        )

    def build_model(self) -> highspy.HighsLp:
        model = highspy.HighsLp()
        model.num_col_ = len(self.costs)
        model.num_row_ = len(self.row_lowers)
        model.col_cost_ = self.costs
        model.col_lower_ = [0.0] * len(self.costs)
        model.col_upper_ = self.column_uppers
        model.integrality_ = self.column_types
        model.row_lower_ = self.row_lowers
        model.row_upper_ = self.row_uppers
        model.a_matrix_.format_ = highspy.MatrixFormat.kRowwise
        model.a_matrix_.start_ = self.row_starts
        model.a_matrix_.index_ = self.term_columns
        model.a_matrix_.value_ = self.term_coefficients
        return model
