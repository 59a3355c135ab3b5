"""Exchange of club coins for Skill Coins."""
